import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { plural } from '../../../../core/text.js';
import { isBusy, isChosen, itemSaved } from '../../store/suggestions/plan.js';
import { groupsOf } from '../../store/suggestions/review.js';
import AppText from '../../ui/AppText.js';
import Banner from '../../ui/feedback/Banner.js';
import { spacing } from '../../ui/theme.js';
import PlanGroup from './PlanGroup.js';
import PlanStatus from './PlanStatus.js';
import PlanTally from './PlanTally.js';
import RetryControls from './RetryControls.js';
import SuggestionSheet from './SuggestionSheet.js';
import WishNote from './WishNote.js';

const SMALL_MODEL =
  'This server runs a small model. It writes only English, and is not reliable with briefs or wishes.';

/**
 * The review list for a `usePlan`. `categories` names more places for the person's own to-dos, the
 * first being the usual one. `share` says who would get them, as keptOf takes it. `children` go above
 * the list.
 */
export default function PlanReview({ plan, categories, share, children }) {
  const { items, deadlines, status, request, today, endDate, change } = plan;
  const [editing, setEditing] = useState(null);
  const groups = groupsOf(plan);
  const isPartListed = deadlines.some(({ name }) => name === request?.part?.name);
  const undated = deadlines.filter(({ dueDate }) => !dueDate);
  const lacksDeadlines =
    status.phase === 'done' && Boolean(plan.brief) && !request.part && deadlines.length === 0;

  return (
    <View style={styles.review}>
      {children}
      {plan.wish && <WishNote wish={plan.wish} steer={request.steer} />}
      {lacksDeadlines && (
        <Banner text="No deadline still to come was found in the brief, so the plan follows the room’s dates." />
      )}
      {groups.length > 0 && <PlanTally plan={plan} />}
      {undated.length > 0 && (
        <Banner
          tone="warning"
          title="Choose a date below"
          text={`Until then, ${undated.map(({ name }) => `“${name}”`).join(', ')} cannot be saved as a deadline.`}
        />
      )}
      {groups.map((group) => (
        <PlanGroup key={group.name} plan={plan} group={group} share={share} onEdit={setEditing} />
      ))}
      {plan.datesUnread > 0 && (
        <Banner
          tone="warning"
          title={`${plural(plan.datesUnread, 'later date')} went unread`}
          text="The brief has more than can be read at once. Add these, then plan from the rest of it."
        />
      )}
      {!isPartListed && (
        <PlanStatus status={status} isFromBrief={Boolean(plan.brief)} onStop={plan.stop} />
      )}
      <RetryControls
        busy={isBusy(plan)}
        isFirst={!request}
        steerable={Boolean(request) && !['off', 'missing'].includes(status.why)}
        hint={items.some(isChosen) ? 'Trying again keeps what you ticked or edited.' : undefined}
        onAsk={(steer) => plan.ask({ steer: steer || undefined })}
        onAddOwn={() => setEditing({ title: '', dueDate: null, category: categories[0] })}
      />
      <AppText variant="meta" tone="muted">
        {plan.isModelSmall ? SMALL_MODEL : null}
      </AppText>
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

const styles = StyleSheet.create({
  review: { gap: spacing.md },
});
