import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

/** Rises a little into place when it appears. */
export default function RiseView({ style, children }) {
  const [translateY] = useState(() => new Animated.Value(32));
  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return () => rise.stop();
  }, [translateY]);
  return <Animated.View style={[style, { transform: [{ translateY }] }]}>{children}</Animated.View>;
}
