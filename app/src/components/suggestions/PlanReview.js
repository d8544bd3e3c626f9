import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupByCategory } from '../../../../core/suggestions/groupByCategory.js';
import { allTicked, isBusy, isChosen, itemSaved, itemTicked } from '../../store/suggestionPlan.js';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import { CheckCheckIcon } from '../../ui/icons.js';
import Row from '../../ui/layout/Row.js';
import { spacing } from '../../ui/theme.js';
import { themed } from '../../ui/useTheme.js';
import PlanStatus from './PlanStatus.js';
import RetryControls from './RetryControls.js';
import SuggestionRow from './SuggestionRow.js';
import SuggestionSheet from './SuggestionSheet.js';

/**
 * The review list for a `usePlan`. `categories` names more places for the person's own to-dos, the
 * first being the usual one. `takers` maps an item's key to who would get it.
 */
export default function PlanReview({ plan, categories, takers }) {
  const styles = useStyles();
  const { items, status, today, endDate, change } = plan;
  const [editing, setEditing] = useState(null);
  const groups = groupByCategory(items);
  const tickedCount = items.filter(({ ticked }) => ticked).length;
  const areAllTicked = tickedCount === items.length;

  return (
    <View style={styles.review}>
      {items.length > 0 && (
        <Row spread style={styles.tally}>
          <AppText variant="label" tone="muted" aria-live="polite">
            {tickedCount} of {items.length} ticked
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
      )}
      {groups.map(({ name, todos }) => (
        <View key={name}>
          <AppText variant="label" tone="brand" bold heading={3} style={styles.category}>
            {name}
          </AppText>
          {todos.map((item) => (
            <SuggestionRow
              key={item.key}
              item={item}
              takerId={takers?.get(item.key)}
              today={today}
              onTick={(ticked) => change(itemTicked({ key: item.key, ticked }))}
              onEdit={() => setEditing({ ...item, category: name })}
            />
          ))}
        </View>
      ))}
      <PlanStatus status={status} onStop={plan.stop} />
      <RetryControls
        busy={isBusy(plan)}
        steerable={!['off', 'missing'].includes(status.why)}
        hint={items.some(isChosen) ? 'Trying again keeps what you ticked or edited.' : undefined}
        onAsk={plan.ask}
        onAddOwn={() => setEditing({ title: '', dueDate: null, category: categories[0] })}
      />
      {editing && (
        <SuggestionSheet
          item={editing}
          categories={[...new Set([...groups.map(({ name }) => name), ...categories])]}
          today={today}
          endDate={endDate}
          onSave={(item) => change(itemSaved(item))}
          onClose={() => setEditing(null)}
        />
      )}
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    review: { gap: spacing.md },
    tally: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
    tickAll: { marginRight: -spacing.md },
    category: { marginBottom: 2 },
  }),
);
