import { StyleSheet, View } from 'react-native';
import { isBusy, itemSaved, itemTicked } from '../../store/suggestions/plan.js';
import { takerOf } from '../../store/suggestions/review.js';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import { SparklesIcon } from '../../ui/icons.js';
import { spacing } from '../../ui/theme.js';
import FoundDeadline from './deadlines/FoundDeadline.js';
import PlanStatus from './PlanStatus.js';
import SuggestionRow from './SuggestionRow.js';

/** One category of the review list, under its name or its deadline. */
export default function PlanGroup({ plan, group: { name, deadline, items }, share, onEdit }) {
  const { today, change } = plan;
  const isAskedFor = Boolean(deadline) && plan.request.part?.name === name;
  const showsTaker = ({ ticked, repeat }) => ticked && (repeat || share instanceof Map);
  return (
    <View style={styles.group}>
      {deadline ? (
        <FoundDeadline plan={plan} deadline={deadline} />
      ) : (
        <AppText variant="label" tone="brand" bold heading={3}>
          {name}
        </AppText>
      )}
      <View>
        {items.map((item) => (
          <SuggestionRow
            key={item.key}
            item={item}
            takerId={showsTaker(item) ? takerOf(item, share) : null}
            today={today}
            onTick={(ticked) => change(itemTicked({ key: item.key, ticked }))}
            onAccept={(fields) => change(itemSaved({ ...item.stored, ...fields }))}
            onEdit={() => onEdit(item)}
          />
        ))}
      </View>
      {isAskedFor && <PlanStatus status={plan.status} onStop={plan.stop} />}
      {deadline && !(isAskedFor && isBusy(plan)) && (
        <Button
          small
          variant="plain"
          icon={SparklesIcon}
          title="Plan this part"
          label={`Plan this part: ${name}`}
          disabled={isBusy(plan)}
          onPress={() => plan.askForPart(deadline)}
          style={styles.more}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 2 },
  more: { alignSelf: 'flex-start', marginLeft: -spacing.gap, gap: spacing.md },
});
