import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { configureStore } from '@reduxjs/toolkit';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider, useSelector } from 'react-redux';
import PausedWhileHidden from './PausedWhileHidden.js';

const Tabs = createBottomTabNavigator();

function Counter({ route }) {
  return <Text>{`${route.name} ${useSelector(({ count }) => count)}`}</Text>;
}

test('a hidden tab skips store updates, and catches up when it shows', async () => {
  const store = configureStore({
    reducer: { count: (count = 0, { type }) => count + (type === 'tick') },
  });
  const navigation = createNavigationContainerRef();
  render(
    <Provider store={store}>
      <NavigationContainer ref={navigation}>
        <Tabs.Navigator
          screenLayout={({ children }) => <PausedWhileHidden>{children}</PausedWhileHidden>}
        >
          <Tabs.Screen name="First" component={Counter} />
          <Tabs.Screen name="Second" component={Counter} />
        </Tabs.Navigator>
      </NavigationContainer>
    </Provider>,
  );
  await act(async () => navigation.navigate('Second'));
  await act(async () => store.dispatch({ type: 'tick' }));
  expect(screen.getByText('Second 1')).toBeOnTheScreen();
  expect(screen.getByText('First 0', { includeHiddenElements: true })).toBeOnTheScreen();

  await act(async () => navigation.navigate('First'));
  expect(screen.getByText('First 1')).toBeOnTheScreen();
});
