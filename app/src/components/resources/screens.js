import FolderScreen from './FolderScreen.js';

export const resourcesScreens = [
  { name: 'Folder', component: FolderScreen, title: 'Folder', path: 'folders/:folderId' },
];
