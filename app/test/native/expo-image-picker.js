import { grantedPermission } from '../permissions.js';

const cancelling = () => jest.fn(async () => ({ canceled: true, assets: null }));

export const requestCameraPermissionsAsync = grantedPermission();
export const getMediaLibraryPermissionsAsync = grantedPermission();
export const launchCameraAsync = cancelling();
export const launchImageLibraryAsync = cancelling();
