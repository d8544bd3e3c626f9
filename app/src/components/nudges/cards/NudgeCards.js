import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  selectSentNudges,
  selectSuggestedMember,
  selectWaitingNudges,
} from '../../../store/notifications/nudgeSelectors.js';
import NudgeSheet from '../send/NudgeSheet.js';
import OpenTodoSheet from '../send/OpenTodoSheet.js';
import PermissionCard from '../../notifications/PermissionCard.js';
import ReceivedCard from './ReceivedCard.js';
import SentCard from './SentCard.js';
import SuggestionCard from './SuggestionCard.js';
import { useReplies } from './useReplies.js';

/**
 * A nudge that waits for an answer comes before `children`, and the other cards after them.
 * The sheets live here because the cards that open them can go while they are open.
 */
export default function NudgeCards({ children }) {
  const reply = useReplies();
  const waiting = useSelector(selectWaitingNudges);
  const sent = useSelector(selectSentNudges);
  const quiet = useSelector(selectSuggestedMember);
  const [nudgedId, setNudgedId] = useState(null);
  const [help, setHelp] = useState(null);

  return (
    <>
      {waiting.length > 0 && <ReceivedCard nudges={waiting} onChangeHelp={setHelp} />}
      {children}
      {sent.map((nudge) => (
        <SentCard key={nudge.id} nudge={nudge} />
      ))}
      {/* Home asks one thing at a time. */}
      {waiting.length === 0 &&
        (quiet ? <SuggestionCard member={quiet} onNudge={setNudgedId} /> : <PermissionCard />)}
      {nudgedId && <NudgeSheet toId={nudgedId} onClose={() => setNudgedId(null)} />}
      {help && (
        <OpenTodoSheet
          title="Where do you need help?"
          userId={help.nudges[0].toId}
          value={help.todoId}
          onSelect={(todoId) => reply(help.nudges, { reply: 'need_help', todoId })}
          onClose={() => setHelp(null)}
        />
      )}
    </>
  );
}
