import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { grantedPermission } from '../permissions.js';

export const Camera = { requestCameraPermissionsAsync: grantedPermission() };

export const takePictureAsync = jest.fn(async () => ({
  uri: 'file:///mock/cache/camera.jpg',
  width: 4032,
  height: 3024,
}));

export function CameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  return <View testID="native-camera" {...props} />;
}
