import RemindersScreen from '../reminders/RemindersScreen.js';
import ContactScreen from './ContactScreen.js';

export const myScreens = [
  {
    name: 'Contact',
    component: ContactScreen,
    title: 'Contact us',
    path: 'contact',
    needsRoom: false,
  },
  {
    name: 'Reminders',
    component: RemindersScreen,
    title: 'Reminders',
    path: 'reminders',
    needsRoom: false,
  },
];
