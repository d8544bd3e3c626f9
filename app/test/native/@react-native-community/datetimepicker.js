import { View } from 'react-native';

export const DateTimePickerAndroid = { open: jest.fn(), dismiss: jest.fn(async () => true) };

export default function DateTimePicker(props) {
  return <View testID="native-picker" {...props} />;
}
