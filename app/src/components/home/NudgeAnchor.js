import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../ui/theme.js';

/** Stands where the nudge cards do, and scrolls there when a notification opens Home with `shownAt`. */
export default function NudgeAnchor({ within, onScrollTo }) {
  const navigation = useNavigation();
  const shownAt = useRoute().params?.shownAt;
  const anchor = useRef(null);

  useEffect(() => {
    if (!shownAt) return;
    // A frame later, when Home is in front and laid out.
    const frame = requestAnimationFrame(() => {
      anchor.current.measureLayout(within.current, (_, top) => onScrollTo(top));
      navigation.setParams({ shownAt: undefined });
    });
    return () => cancelAnimationFrame(frame);
  }, [navigation, shownAt, within, onScrollTo]);

  return <View ref={anchor} collapsable={false} style={styles.anchor} />;
}

const styles = StyleSheet.create({
  // Takes back the gap that it would add to the column.
  anchor: { marginBottom: -spacing.gap },
});
