import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { grantedPermission } from '../permissions.js';

export const Camera = { requestCameraPermissionsAsync: grantedPermission() };

export const takePictureAsync = jest.fn(async () => ({
  uri: 'file:///mock/cache/camera.jpg',
  width: 4032,
  height: 3024,
}));

export function useCameraPermissions() {
  const [permission, setPermission] = useState({ status: 'undetermined', canAskAgain: true });
  async function request() {
    const answer = await Camera.requestCameraPermissionsAsync();
    setPermission(answer);
    return answer;
  }
  return [permission, request];
}

export function CameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  return <View testID="native-camera" {...props} />;
}
