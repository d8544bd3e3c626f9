import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { cleanParagraphs } from '../../../../core/text.js';
import { isBusy } from '../../store/suggestions/plan.js';
import { keptLabel, keptOf, lastDeadline } from '../../store/suggestions/review.js';
import AppText from '../../ui/AppText.js';
import Banner from '../../ui/feedback/Banner.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/layout/Card.js';
import { SparklesIcon } from '../../ui/icons.js';
import { spacing } from '../../ui/theme.js';
import BriefOffer from './brief/BriefOffer.js';
import EndOffer from './deadlines/EndOffer.js';
import PlanHeading from './PlanHeading.js';
import PlanReview from './PlanReview.js';
import ShareField from './ShareField.js';
import { usePlan } from './usePlan.js';

const CATEGORIES = ['Uncategorised'];

/**
 * The optional step of Create room. `onChange` gets what is `kept`, and whether the card `hasInput`
 * to lose. `onReveal` gets the place to scroll to while the card grows below the fold.
 */
export default function RoomPlanCard({
  goal: typedGoal,
  startDate,
  endDate,
  onChange,
  onEndChange,
  onReveal,
}) {
  const goal = cleanParagraphs(typedGoal ?? '');
  const plan = usePlan({ goal, startDate, endDate });
  const [assigneeId, setAssigneeId] = useState(null);
  const [isEarly, setIsEarly] = useState(false);

  const kept = useMemo(() => keptOf(plan.review, assigneeId), [plan.review, assigneeId]);
  const label = keptLabel(kept);
  const hasInput = Boolean(plan.brief || label);
  const report = useEffectEvent(onChange);
  useEffect(() => {
    report({ kept, hasInput });
  }, [kept, hasInput]);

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
        <BriefOffer plan={plan} />
      </Card>
    );
  }

  function handleLayout({ nativeEvent }) {
    const isUntouched = !label && !plan.request.part && !plan.dateOrder;
    if (isBusy(plan) && isUntouched) onReveal?.(nativeEvent.layout.y - spacing.md);
  }

  const isListed = plan.items.length + plan.deadlines.length > 0;
  const isStale = isListed && Boolean(goal && plan.request.goal) && goal !== plan.request.goal;
  const outcome = label
    ? `${label} will be added with the room.`
    : 'Tick the ones to keep, or create the room without any.';
  return (
    // Keyed apart from the card above: the web watches only the layout of a view mounted with onLayout.
    <Card key="review" onLayout={handleLayout} style={styles.card}>
      <PlanHeading
        title="Start with a plan"
        text={isListed ? outcome : 'You can create the room now and ask again later.'}
      />
      {isStale && (
        <Banner
          text="The goal has changed since these were written."
          action={{ label: 'Update', onPress: () => plan.ask() }}
        />
      )}
      <PlanReview plan={plan} categories={CATEGORIES} share={assigneeId}>
        <BriefOffer plan={plan} />
        <EndOffer
          deadline={lastDeadline(plan.deadlines)}
          startDate={startDate}
          endDate={endDate}
          today={plan.today}
          onChange={onEndChange}
        />
      </PlanReview>
      {plan.items.some(({ ticked }) => ticked) && (
        <ShareField value={assigneeId} onChange={setAssigneeId} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
