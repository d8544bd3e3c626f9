import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectWaitingNudges } from '../../store/notifications/nudgeSelectors.js';
import AppText from '../../ui/AppText.js';
import UnreadDot from '../../ui/feedback/UnreadDot.js';
import { sizes } from '../../ui/theme.js';
import { themed, useTheme } from '../../ui/useTheme.js';
import Touchable from '../../ui/Touchable.js';

const WAITING = 'A nudge is waiting';
const DOT_ID = 'waiting-nudge';

const Tab = memo(function Tab({ routeKey, name, title, icon: Icon, isShown, navigation }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const hasDot = useSelector((state) => name === 'Home' && selectWaitingNudges(state).length > 0);

  function handlePress() {
    // A list that is already in view hears this and scrolls to its top.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Touchable
      role="tab"
      label={title}
      // Phones read the first and browsers the second.
      accessibilityHint={hasDot ? WAITING : undefined}
      aria-describedby={hasDot ? DOT_ID : undefined}
      aria-selected={isShown}
      style={styles.tab}
      onPress={handlePress}
    >
      <Icon
        size={24}
        strokeWidth={isShown ? 2.25 : 1.75}
        color={isShown ? colors.accent : colors.muted}
      />
      <AppText
        variant="meta"
        tone={isShown ? 'brand' : 'muted'}
        bold={isShown}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.title}
      >
        {title}
      </AppText>
      {hasDot && <UnreadDot id={DOT_ID} label={WAITING} style={styles.dot} />}
    </Touchable>
  );
});

export default function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label="Room" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          routeKey={key}
          name={name}
          title={descriptors[key].options.title}
          icon={descriptors[key].options.icon}
          isShown={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
      backgroundColor: colors.card,
    },
    tab: {
      flex: 1,
      minHeight: sizes.header,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
    },
    dot: { position: 'absolute', top: 4, left: '50%', marginLeft: 5 },
    title: { fontSize: 11, lineHeight: 14 },
  }),
);
