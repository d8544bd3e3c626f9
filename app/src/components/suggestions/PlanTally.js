import { StyleSheet, View } from 'react-native';
import { allTicked, sizesKept } from '../../store/suggestions/plan.js';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import { CheckCheckIcon } from '../../ui/icons.js';
import Row from '../../ui/layout/Row.js';
import SwitchRow from '../../ui/SwitchRow.js';
import { spacing } from '../../ui/theme.js';
import { themed } from '../../ui/useTheme.js';

/** What acts on the whole list: ticking it all, and accepting all of its sizes. */
export default function PlanTally({ plan: { items, deadlines, keepsSizes, change } }) {
  const styles = useStyles();
  const counted = items.length > 0 ? items : deadlines;
  const areAllTicked = [...items, ...deadlines].every(({ ticked, choice }) => ticked || choice);
  return (
    <View style={styles.tally}>
      <Row spread>
        <AppText variant="label" tone="muted" aria-live="polite" style={styles.count}>
          {counted.filter(({ ticked }) => ticked).length} of {counted.length} ticked
        </AppText>
        <Button
          small
          variant="plain"
          icon={areAllTicked ? undefined : CheckCheckIcon}
          title={areAllTicked ? 'Untick all' : 'Tick all'}
          onPress={() => change(allTicked(!areAllTicked))}
          style={styles.tickAll}
        />
      </Row>
      {(deadlines.length > 0 || items.some(({ offer }) => offer.size)) && (
        <SwitchRow
          title="Use the suggested sizes"
          subtitle="Dashed labels are not saved until you accept them."
          value={keepsSizes}
          onChange={(keeps) => change(sizesKept(keeps))}
          style={styles.sizes}
        />
      )}
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    tally: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
    count: { flexShrink: 1 },
    tickAll: { marginRight: -spacing.md },
    sizes: { marginHorizontal: -spacing.card, marginTop: -spacing.xs },
  }),
);
