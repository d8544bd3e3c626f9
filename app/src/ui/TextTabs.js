import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from './AppText.js';
import { radius, sizes, spacing } from './theme.js';
import { themed } from './useTheme.js';
import Touchable from './Touchable.js';

export default function TextTabs({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
    >
      <View role="tablist" aria-label={label} style={styles.list}>
        {options.map((option) => {
          const active = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={active}
              onPress={() => onChange(option.value)}
              style={styles.tab}
            >
              <AppText variant="label" tone={active ? 'brand' : 'muted'} bold={active}>
                {option.title}
              </AppText>
              {active && <View style={styles.rule} />}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0 },
    list: { flexDirection: 'row' },
    tab: {
      minWidth: sizes.target,
      minHeight: sizes.target,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.gap,
      // The scroller would clip a focus ring drawn outside the tab.
      outlineOffset: -2,
    },
    rule: {
      position: 'absolute',
      bottom: 6,
      width: '50%',
      height: 2,
      borderRadius: radius.round,
      backgroundColor: colors.brand,
    },
  }),
);
