import { useDispatch, useSelector } from 'react-redux';
import { nameList, quoted, REMINDER_PRESETS } from '../../../../../core/nudges/nudgeWords.js';
import { leftOutSentence } from '../../../../../core/nudges/theRest.js';
import { conflict } from '../../../../../core/refusal.js';
import { nameOf } from '../../../../../core/roomState.js';
import { sendNudges } from '../../../store/notifications/nudgeActions.js';
import { selectTheRest } from '../../../store/notifications/nudgeSelectors.js';
import { selectRoomState } from '../../../store/roomSelectors.js';
import Banner from '../../../ui/feedback/Banner.js';
import { showToast } from '../../../ui/feedback/toast.js';
import { HourglassIcon, UsersIcon } from '../../../ui/icons.js';
import { chatAction } from './chatAction.js';
import { OfflineCaution } from './NudgeCautions.js';
import NudgeForm from './NudgeForm.js';

export default function RemindRestSheet({ todoId, routineId, title, onClose }) {
  const dispatch = useDispatch();
  const room = useSelector(selectRoomState);
  const rest = useSelector((state) => selectTheRest(state, todoId, routineId));
  const leftOut = leftOutSentence(rest);
  const reached = rest.filter(({ away, retryAt }) => !away && !retryAt);

  async function handleSend({ message }, key) {
    // Those at the limit go along: the server's clock decides, and knows a try whose answer was lost.
    const toIds = rest.filter(({ away }) => !away).map(({ id }) => id);
    if (toIds.length === 0) throw conflict('nobody', 'There is nobody left to remind.');
    const { sent, waiting } = await dispatch(
      sendNudges({ toIds, todoId, routineId, message }, key),
    );
    const names = (nudges) => nameList(nudges.map(({ toId }) => nameOf(room, toId)));
    onClose();
    showToast({
      type: sent.length > 0 ? 'success' : 'info',
      title: sent.length > 0 ? `Reminded ${names(sent)}` : 'Nobody was reminded',
      text:
        waiting.length > 0 ? `Left out, as you nudged them lately: ${names(waiting)}.` : undefined,
      action: sent[0] && chatAction(dispatch, sent[0]),
    });
  }

  const cautions = (
    <>
      <OfflineCaution />
      {reached.length > 0 && (
        <Banner
          icon={UsersIcon}
          text={`Goes to ${nameList(
            reached.map(({ displayName }) => displayName),
            Infinity,
          )}.`}
        />
      )}
      {leftOut && <Banner tone="warning" icon={HourglassIcon} title="Left out" text={leftOut} />}
    </>
  );

  return (
    <NudgeForm
      title="Remind the rest"
      subtitle={`Each gets a nudge of their own about ${quoted(title)}.`}
      presets={REMINDER_PRESETS}
      cautions={cautions}
      sendTitle="Send reminder"
      onSend={handleSend}
      onClose={onClose}
    />
  );
}
