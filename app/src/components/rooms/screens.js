import RoomLinkScreen from './RoomLinkScreen.js';
import RoomListScreen from './RoomListScreen.js';

export const roomScreens = [
  { name: 'Rooms', component: RoomListScreen, title: 'Rooms', path: 'rooms', needsRoom: false },
  {
    name: 'RoomLink',
    component: RoomLinkScreen,
    title: 'Room',
    path: 'rooms/:roomId',
    needsRoom: false,
  },
];
