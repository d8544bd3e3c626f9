import { useDispatch, useSelector } from 'react-redux';
import { PRESETS } from '../../../../../core/nudges/nudgeWords.js';
import { isOpenFor } from '../../../../../core/nudges/rules.js';
import { sendNudge } from '../../../store/notifications/nudgeActions.js';
import { selectName, selectRecord } from '../../../store/roomSelectors.js';
import { showToast } from '../../../ui/feedback/toast.js';
import AboutTodoField from './AboutTodoField.js';
import NudgeCautions from './NudgeCautions.js';
import NudgeForm from './NudgeForm.js';
import { chatAction } from './chatAction.js';

/** It may start from one of their to-dos, or be about one of their routines. */
export default function NudgeSheet({ toId, todoId, routineId, onClose }) {
  const dispatch = useDispatch();
  const name = useSelector((state) => selectName(state, toId));
  const isTodoOpen = useSelector((state) => isOpenFor(selectRecord(state, 'todos', todoId), toId));

  async function handleSend({ message, aboutId }, key) {
    const about = aboutId ? { todoId: aboutId } : { routineId };
    const nudge = await dispatch(sendNudge({ toId, ...about, message }, key));
    onClose();
    showToast({ title: `Nudge sent to ${name}`, action: chatAction(dispatch, nudge) });
  }

  return (
    <NudgeForm
      title={`Nudge ${name}`}
      subtitle="The feed shows that you nudged. Your words stay between the two of you."
      presets={PRESETS}
      aboutId={isTodoOpen ? todoId : null}
      cautions={<NudgeCautions toId={toId} />}
      sendTitle="Send nudge"
      onSend={handleSend}
      onClose={onClose}
    >
      <AboutTodoField toId={toId} routineId={routineId} />
    </NudgeForm>
  );
}
