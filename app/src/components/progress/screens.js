import PersonScreen from './person/PersonScreen.js';
import TeamScreen from './team/TeamScreen.js';

export const progressScreens = [
  { name: 'Team', component: TeamScreen, title: 'Team progress', path: 'team' },
  { name: 'Person', component: PersonScreen, title: 'Progress', path: 'team/:userId' },
];
