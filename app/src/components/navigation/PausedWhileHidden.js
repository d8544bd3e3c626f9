import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Provider, useStore } from 'react-redux';

function silentWhileHidden(store, navigation) {
  function subscribe(listener) {
    const stops = [
      store.subscribe(() => navigation.isFocused() && listener()),
      navigation.addListener('focus', listener),
    ];
    return () => stops.forEach((stop) => stop());
  }
  return { ...store, subscribe };
}

/**
 * A hidden tab or covered screen hears nothing from the store until it shows again, so a tap pays
 * only for what is in view. `freezeOnBlur` does nothing on the web, and React's Activity would
 * blank the screen that a swipe back uncovers.
 */
export default function PausedWhileHidden({ children }) {
  const store = useStore();
  const navigation = useNavigation();
  const screenStore = useMemo(() => silentWhileHidden(store, navigation), [store, navigation]);
  return <Provider store={screenStore}>{children}</Provider>;
}
