import { StyleSheet, View } from 'react-native';
import { PlaneIcon } from '../../ui/icons.js';
import { radius } from '../../ui/theme.js';
import { themed, useTheme } from '../../ui/useTheme.js';

// Each state has a shape of its own. They are views, which cost a grid far less than icons would.
const LOOKS = {
  done: ['solid', 'tick'],
  filledIn: ['dashed', 'tick', 'inked'],
  skipped: ['grey', 'dash'],
  missed: ['red', 'slash'],
  away: ['grey'],
  open: ['ring'],
  upcoming: ['faintRing'],
  free: ['faintRing', 'dot'],
  off: [null, 'dot'],
};

/** A day's state, from what describeDay gives. */
export default function DayMark({ state, isFilledIn, hasNote, hasPhoto, size = 30 }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [ground, glyph, ink] = LOOKS[isFilledIn ? 'filledIn' : state];
  return (
    <View style={[styles.disc, styles[ground], { width: size, height: size }]}>
      {glyph && <View style={[styles[glyph], styles[ink]]} />}
      {state === 'missed' && <View style={styles.backslash} />}
      {state === 'away' && <PlaneIcon size={size / 2} color={colors.muted} />}
      {(hasNote || hasPhoto) && <View style={styles.attached} />}
    </View>
  );
}

const useStyles = themed(({ colors }) => {
  const stroke = { position: 'absolute', width: 11, height: 2, backgroundColor: colors.danger };
  return StyleSheet.create({
    disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
    solid: { backgroundColor: colors.accent },
    dashed: {
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.accent,
      backgroundColor: colors.tint,
    },
    grey: { backgroundColor: colors.field },
    red: { backgroundColor: colors.dangerTint },
    ring: { borderWidth: 2, borderColor: colors.accent },
    faintRing: { borderWidth: 1.5, borderColor: colors.border },
    tick: {
      width: 6,
      height: 11,
      marginTop: -2,
      borderRightWidth: 2,
      borderBottomWidth: 2,
      borderColor: colors.inverse,
      transform: [{ rotate: '45deg' }],
    },
    inked: { borderColor: colors.accent },
    dash: { width: 10, height: 2, backgroundColor: colors.muted },
    slash: { ...stroke, transform: [{ rotate: '-45deg' }] },
    backslash: { ...stroke, transform: [{ rotate: '45deg' }] },
    dot: { width: 4, height: 4, borderRadius: radius.round, backgroundColor: colors.outline },
    attached: {
      position: 'absolute',
      top: -3,
      right: -3,
      width: 12,
      height: 12,
      borderWidth: 2,
      borderColor: colors.card,
      borderRadius: radius.round,
      backgroundColor: colors.peach,
    },
  });
});
