import { View } from 'react-native';

export default function DateTimePicker(props) {
  return <View testID="native-picker" {...props} />;
}
