import { grantedPermission } from '../permissions.js';

export const getMediaLibraryPermissionsAsync = grantedPermission();
export const launchImageLibraryAsync = jest.fn(async () => ({ canceled: true, assets: null }));
