import { StyleSheet, View } from 'react-native';
import ListRow from './layout/ListRow.js';
import { useIsCramped } from './layout/useIsCramped.js';
import { radius } from './theme.js';
import { themed } from './useTheme.js';

/** The whole row is the switch, so that it is one large target with one name. */
export default function SwitchRow({ icon, value, onChange, ...rowProps }) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <ListRow
      icon={!isCramped && icon}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      right={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
    trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
    thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.card },
  }),
);
