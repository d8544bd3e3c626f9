import PersonScreen from './PersonScreen.js';
import TeamScreen from './TeamScreen.js';

export const progressScreens = [
  { name: 'Team', component: TeamScreen, title: 'Team progress', path: 'team' },
  { name: 'Person', component: PersonScreen, title: 'Progress', path: 'team/:userId' },
];
