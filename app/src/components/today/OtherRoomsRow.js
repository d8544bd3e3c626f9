import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { plural } from '../../../../core/text.js';
import { selectTodayElsewhere } from '../../store/todaySelectors.js';
import AppText from '../../ui/AppText.js';
import { ChevronRightIcon, LayoutGridIcon } from '../../ui/icons.js';
import { sizes, spacing } from '../../ui/theme.js';
import Touchable from '../../ui/Touchable.js';
import { themed, useTheme } from '../../ui/useTheme.js';

export default function OtherRoomsRow() {
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const { count, rooms, name } = useSelector(selectTodayElsewhere, shallowEqual);
  if (count === 0) return null;

  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('Rooms', undefined, { pop: true })}
    >
      <View style={styles.icon}>
        <LayoutGridIcon size={18} color={colors.accent} />
      </View>
      <AppText variant="label" tone="brand" numberOfLines={2} style={styles.words}>
        {`${plural(count, 'thing')} today in ${rooms > 1 ? `${rooms} other rooms` : name}`}
      </AppText>
      <View style={styles.icon}>
        <ChevronRightIcon size={20} color={colors.outline} />
      </View>
    </Touchable>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.target + 1,
      padding: spacing.xs,
      paddingBottom: 0,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
    },
    icon: { width: sizes.target, alignItems: 'center' },
    words: { flex: 1, paddingHorizontal: 2, paddingVertical: spacing.xs },
  }),
);
