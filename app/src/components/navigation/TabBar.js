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

export default function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isNudgeWaiting = useSelector((store) => selectWaitingNudges(store).length > 0);

  function handlePress({ key, name }) {
    // A list that is already in view hears this and scrolls to its top.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" aria-label="Room" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, icon: Icon } = descriptors[route.key].options;
        const isShown = index === state.index;
        const hasDot = isNudgeWaiting && route.name === 'Home';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={title}
            // Phones read the first and browsers the second.
            accessibilityHint={hasDot ? WAITING : undefined}
            aria-describedby={hasDot ? DOT_ID : undefined}
            aria-selected={isShown}
            style={styles.tab}
            onPress={() => handlePress(route)}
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
      })}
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
