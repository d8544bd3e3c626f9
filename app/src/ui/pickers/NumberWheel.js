import { useEffect, useId, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import AppText from '../AppText.js';
import { sizes } from '../theme.js';
import { twoDigits } from './clockTime.js';

const ROW = sizes.target;
const KEY_STEPS = {
  ArrowUp: -1,
  ArrowDown: 1,
  PageUp: -5,
  PageDown: 5,
  Home: -Infinity,
  End: Infinity,
};

/** A browser's wheel of the numbers below `count`. Scroll it, click a number or use the arrows. */
export default function NumberWheel({ label, count, value, nameOf = twoDigits, onChange }) {
  const id = useId();
  const wheel = useRef(null);
  const [openingValue] = useState(value);
  const onWheel = (number) => Math.max(0, Math.min(count - 1, number));

  useEffect(() => {
    wheel.current.scrollTo({ y: openingValue * ROW, animated: false });
  }, [openingValue]);

  function turnTo(number) {
    onChange(number);
    wheel.current.scrollTo({ y: number * ROW, animated: false });
  }

  function handleKeyDown(event) {
    if (!(event.key in KEY_STEPS)) return;
    event.preventDefault();
    turnTo(onWheel(value + KEY_STEPS[event.key]));
  }

  return (
    <ScrollView
      ref={wheel}
      role="listbox"
      aria-label={label}
      aria-activedescendant={`${id}${value}`}
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) =>
        onChange(onWheel(Math.round(nativeEvent.contentOffset.y / ROW)))
      }
      onKeyDown={handleKeyDown}
      style={styles.wheel}
      contentContainerStyle={styles.numbers}
    >
      {Array.from({ length: count }, (_, number) => (
        <Pressable
          key={number}
          id={`${id}${number}`}
          role="option"
          aria-selected={number === value}
          tabIndex={-1}
          onPress={() => turnTo(number)}
          style={styles.number}
        >
          <AppText
            variant="header"
            tone={number === value ? 'brand' : 'muted'}
            bold={number === value}
          >
            {nameOf(number)}
          </AppText>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wheel: {
    flexGrow: 0,
    width: 80,
    height: ROW * 5,
    scrollSnapType: 'y mandatory',
    maskImage: 'linear-gradient(transparent, black 35%, black 65%, transparent)',
    outlineOffset: -2,
  },
  numbers: { paddingVertical: ROW * 2 },
  number: {
    height: ROW,
    alignItems: 'center',
    justifyContent: 'center',
    scrollSnapAlign: 'center',
  },
});
