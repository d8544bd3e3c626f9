import CreateRoomScreen from './CreateRoomScreen.js';
import EditRoomScreen from './EditRoomScreen.js';
import JoinScreen from './JoinScreen.js';
import RoomLinkScreen from './RoomLinkScreen.js';
import RoomListScreen from './RoomListScreen.js';

export const roomScreens = [
  ...[
    { name: 'Rooms', component: RoomListScreen, title: 'Rooms', path: 'rooms' },
    { name: 'RoomLink', component: RoomLinkScreen, title: 'Room', path: 'rooms/:roomId' },
    { name: 'CreateRoom', component: CreateRoomScreen, title: 'New room', path: 'new-room' },
    { name: 'Join', component: JoinScreen, title: 'Join a room', path: 'join/:code?' },
  ].map((screen) => ({ ...screen, needsRoom: false })),
  { name: 'EditRoom', component: EditRoomScreen, title: 'Edit room', path: 'edit-room' },
];
