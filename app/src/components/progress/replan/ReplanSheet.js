import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { reviewPlan } from '../../../../../core/replan/draft.js';
import { changesLabel, fitWords, moveLimitsLabel } from '../../../../../core/replan/planWords.js';
import { proposePlan } from '../../../../../core/replan/proposal.js';
import { selectProgress } from '../../../store/progressSelectors.js';
import { selectMovedLimit, selectWithoutId } from '../../../store/replanSlice.js';
import { selectRoomState } from '../../../store/roomSelectors.js';
import Button from '../../../ui/Button.js';
import Banner from '../../../ui/feedback/Banner.js';
import { CircleCheckIcon, FlagIcon } from '../../../ui/icons.js';
import Sheet from '../../../ui/overlays/Sheet.js';
import { spacing } from '../../../ui/theme.js';
import { useSaveWithUndo } from '../../shared/useSaveWithUndo.js';
import PlanLines from './PlanLines.js';

/** The plan that keeps every deadline and, if that one cannot fit, one that moves some. */
function proposals(roomState, progress, options) {
  const keeping = proposePlan(roomState, progress, options);
  if (reviewPlan(roomState, progress.period, keeping).fit.fits) return { keeping };
  const moving = proposePlan(roomState, progress, { ...options, movesLimits: true });
  return { keeping, moving: moving.limits.length > 0 && moving };
}

export default function ReplanSheet({ onClose }) {
  const saveWithUndo = useSaveWithUndo();
  const roomState = useSelector(selectRoomState);
  const progress = useSelector(selectProgress);
  const moved = useSelector(selectMovedLimit);
  const withoutId = useSelector(selectWithoutId);
  const [edits, setEdits] = useState({});
  const [movesLimits, setMovesLimits] = useState(false);
  const { period } = progress;

  const { keeping, moving } = useMemo(
    () => proposals(roomState, progress, { moved, withoutId }),
    [roomState, progress, moved, withoutId],
  );
  const proposal = (movesLimits && moving) || keeping;
  const { moves, limits, body, after, fit } = useMemo(
    () => reviewPlan(roomState, period, proposal, edits),
    [roomState, period, proposal, edits],
  );
  const changes = changesLabel(body);
  const hasLines = moves.length + limits.length > 0;

  const handleEdit = (key, fields) =>
    setEdits((all) => ({ ...all, [key]: { ...all[key], ...fields } }));
  function handleApply() {
    onClose();
    saveWithUndo('room.replan', { body }, { title: 'Re-planned', text: changes });
  }

  return (
    <Sheet
      flush
      title="Re-plan"
      subtitle={
        hasLines
          ? 'The order stays, and nothing is deleted. Tap a date or a person to change it.'
          : 'There is no to-do that a new date or owner would help.'
      }
      dirty={Object.keys(edits).length > 0}
      onClose={onClose}
      footer={
        hasLines && (
          <Button
            title={changes ? `Apply ${changes}` : 'Apply'}
            disabled={!changes}
            onPress={handleApply}
          />
        )
      }
    >
      <View style={styles.verdict}>
        <Banner
          {...(fit.fits ? { tone: 'success', icon: CircleCheckIcon } : { tone: 'warning' })}
          {...fitWords(after, fit, progress)}
        />
        {moving && (
          <Button
            small
            variant={movesLimits ? 'plain' : 'secondary'}
            icon={movesLimits ? undefined : FlagIcon}
            title={
              movesLimits
                ? 'Keep the deadlines instead'
                : moveLimitsLabel(roomState, moving.limits, period.today)
            }
            onPress={() => setMovesLimits(!movesLimits)}
          />
        )}
      </View>
      <PlanLines
        roomState={after}
        progress={progress}
        limits={limits}
        moves={moves}
        onEdit={handleEdit}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  verdict: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
});
