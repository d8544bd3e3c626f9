import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { longDate } from '../../../../../core/dates.js';
import AppText from '../../../ui/AppText.js';
import Checkbox from '../../../ui/Checkbox.js';
import { radius, spacing } from '../../../ui/theme.js';
import { useTheme } from '../../../ui/useTheme.js';

/** Offers the last `deadline` as the room's end, where the room does not end on it already. */
export default function EndOffer({ deadline, startDate, endDate, today, onChange }) {
  const { tones } = useTheme();
  const [endBefore, setEndBefore] = useState(null);
  const day = deadline?.dueDate;
  const isTaken = day === endDate;
  if (!day || !endDate || day < startDate || day < today || (isTaken && !endBefore)) return null;

  function handleChange(takes) {
    if (takes) setEndBefore(endDate);
    onChange(takes ? day : endBefore);
  }

  const tone = day > endDate ? 'warning' : 'brand';
  const now = `It now ends on ${longDate(endDate, today)}`;
  const reason = day > endDate ? `${now}, before “${deadline.name}” is due.` : `${now}.`;
  return (
    <Checkbox
      checked={isTaken}
      onChange={handleChange}
      style={[styles.offer, { backgroundColor: tones[tone].ground }]}
    >
      <View style={styles.words}>
        <AppText variant="label" tone={tone} bold>
          End the room on {longDate(day, today)}
        </AppText>
        <AppText variant="meta" tone={tone}>
          {isTaken ? `That is the day of “${deadline.name}”, the last deadline.` : reason}
        </AppText>
      </View>
    </Checkbox>
  );
}

const styles = StyleSheet.create({
  offer: { marginHorizontal: -spacing.gap, borderRadius: radius.field },
  words: { flex: 1, paddingVertical: spacing.gap, paddingLeft: 2, paddingRight: spacing.md },
});
