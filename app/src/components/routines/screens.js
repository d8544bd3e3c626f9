import RoutineScreen from './grid/RoutineScreen.js';

export const routineScreens = [
  { name: 'Routine', component: RoutineScreen, title: 'Routine', path: 'routines/:routineId' },
];
