import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes to the To-dos tab, from a tab or from a screen above the tabs. */
export function useOpenTodos() {
  const navigation = useNavigation();
  return () => navigation.navigate('Room', { screen: 'Todos' }, { pop: true });
}
