import ContactScreen from './ContactScreen.js';

export const myScreens = [
  {
    name: 'Contact',
    component: ContactScreen,
    title: 'Contact us',
    path: 'contact',
    needsRoom: false,
  },
];
