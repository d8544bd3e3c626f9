import { StyleSheet, View } from 'react-native';
import { shortDate, weekdayName } from '../../../../../core/dates.js';
import AppText from '../../../ui/AppText.js';
import Checkbox from '../../../ui/Checkbox.js';
import Row from '../../../ui/layout/Row.js';
import { radius, sizes, spacing } from '../../../ui/theme.js';
import Touchable from '../../../ui/Touchable.js';
import { themed } from '../../../ui/useTheme.js';
import AssigneeAvatar from '../../todos/AssigneeAvatar.js';

/** One change of a plan: a box that keeps it, its date, and for a to-do, who has it. */
export default function PlanLine({
  title,
  note,
  date,
  holder,
  today,
  isLeftOut,
  onKeep,
  onDate,
  onHolder,
}) {
  const styles = useStyles();
  const day = date && shortDate(date, today);
  return (
    <Row testID="plan-line" gap={spacing.xs} style={styles.line}>
      <Checkbox checked={!isLeftOut} onChange={onKeep} style={styles.keep}>
        <View style={styles.words}>
          <AppText variant="label" tone={isLeftOut ? 'muted' : 'default'} numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="meta" tone="muted">
            {isLeftOut ? 'Stays as it is' : note}
          </AppText>
        </View>
      </Checkbox>
      {!isLeftOut && (
        <Touchable label={`${day ?? 'No date'}, ${title}`} onPress={onDate} style={styles.date}>
          <AppText variant="badge" tone="brand" maxFontSizeMultiplier={1.3}>
            {date && weekdayName(date)}
          </AppText>
          <AppText variant="meta" tone="brand" bold center maxFontSizeMultiplier={1.3}>
            {day ?? 'No date'}
          </AppText>
        </Touchable>
      )}
      {!isLeftOut && onHolder && (
        <Touchable label={`${holder.name} has ${title}`} onPress={onHolder} style={styles.holder}>
          <AssigneeAvatar assigneeId={holder.id} />
        </Touchable>
      )}
      {!isLeftOut && !onHolder && (
        <View style={styles.holder}>{holder && <AssigneeAvatar assigneeId={holder.id} />}</View>
      )}
    </Row>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    line: {
      minHeight: sizes.target + 2 * spacing.sm,
      paddingLeft: 6,
      paddingRight: spacing.md,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
    },
    keep: { flex: 1, alignSelf: 'stretch' },
    words: { flex: 1, paddingVertical: spacing.sm },
    date: {
      minWidth: 60,
      maxWidth: 76,
      minHeight: sizes.target,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 6,
      borderRadius: radius.field,
      backgroundColor: colors.tint,
    },
    holder: {
      width: sizes.target,
      height: sizes.target,
      alignItems: 'center',
      justifyContent: 'center',
    },
  }),
);
