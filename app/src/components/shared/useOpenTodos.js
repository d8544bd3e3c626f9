import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that goes to the To-dos tab, from a tab or from a screen above the tabs: to a
 * category, if one is named.
 */
export function useOpenTodos(categoryId) {
  const navigation = useNavigation();
  return () => {
    const params = categoryId && { categoryId, shownAt: Date.now() };
    navigation.navigate('Room', { screen: 'Todos', params }, { pop: true });
  };
}
