import HistoryScreen from './HistoryScreen.js';

export const historyScreens = [
  { name: 'History', component: HistoryScreen, title: 'History', path: 'history' },
];
