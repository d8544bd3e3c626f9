import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { cleanParagraphs, plural } from '../../../../core/text.js';
import { isBusy } from '../../store/suggestionPlan.js';
import AppText from '../../ui/AppText.js';
import Banner from '../../ui/feedback/Banner.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/layout/Card.js';
import { SparklesIcon } from '../../ui/icons.js';
import { spacing } from '../../ui/theme.js';
import PlanHeading from './PlanHeading.js';
import PlanReview from './PlanReview.js';
import ShareField from './ShareField.js';
import { asNewTodo, usePlan } from './usePlan.js';

const CATEGORIES = ['Uncategorised'];

/**
 * The optional step of Create room. `onChange` gets the ticked to-dos, ready for `room.create`.
 * `onReveal` gets the place to scroll to while the card grows below the fold.
 */
export default function RoomPlanCard({ goal: typedGoal, startDate, endDate, onChange, onReveal }) {
  const goal = cleanParagraphs(typedGoal ?? '');
  const plan = usePlan({ goal, startDate, endDate });
  const [assigneeId, setAssigneeId] = useState(null);
  const [isEarly, setIsEarly] = useState(false);

  const todos = useMemo(
    () => plan.items.filter(({ ticked }) => ticked).map((item) => asNewTodo(item, assigneeId)),
    [plan.items, assigneeId],
  );
  const report = useEffectEvent(onChange);
  useEffect(() => {
    report(todos);
  }, [todos]);

  const missing = (!goal && 'Write the goal first.') || (!endDate && 'Choose the end date first.');
  function handleSuggest() {
    setIsEarly(Boolean(missing));
    if (missing) return;
    Keyboard.dismiss();
    plan.ask();
  }

  if (!plan.request) {
    return (
      <Card style={styles.card}>
        <PlanHeading
          title="Start with a plan"
          text="Optional. AI drafts dated to-dos for your goal, and you keep the ones you like."
        />
        <Button
          variant="secondary"
          icon={SparklesIcon}
          title="Suggest to-dos"
          onPress={handleSuggest}
        />
        <AppText role="alert" variant="meta" tone="danger">
          {(isEarly && missing) || null}
        </AppText>
      </Card>
    );
  }

  function handleLayout({ nativeEvent }) {
    if (isBusy(plan) && todos.length === 0) onReveal?.(nativeEvent.layout.y - spacing.md);
  }

  const isStale = goal !== '' && goal !== plan.request.goal && plan.items.length > 0;
  const outcome =
    todos.length > 0
      ? `${plural(todos.length, 'to-do')} will be added with the room.`
      : 'Tick the ones to keep, or create the room without any.';
  return (
    // Keyed apart from the card above: the web watches only the layout of a view mounted with onLayout.
    <Card key="review" onLayout={handleLayout} style={styles.card}>
      <PlanHeading
        title="Start with a plan"
        text={plan.items.length > 0 ? outcome : 'You can create the room now and ask again later.'}
      />
      {isStale && (
        <Banner
          text="The goal has changed since these were written."
          action={{ label: 'Update', onPress: () => plan.ask() }}
        />
      )}
      <PlanReview plan={plan} categories={CATEGORIES} />
      {todos.length > 0 && <ShareField value={assigneeId} onChange={setAssigneeId} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
