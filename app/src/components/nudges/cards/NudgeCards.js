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
 * The one place on Home where something is asked, one card at a time.
 * The sheets live here because the cards that open them can go while they are open.
 */
export default function NudgeCards() {
  const reply = useReplies();
  const waiting = useSelector(selectWaitingNudges);
  const sent = useSelector(selectSentNudges);
  const quiet = useSelector(selectSuggestedMember);
  const [nudgedId, setNudgedId] = useState(null);
  const [help, setHelp] = useState(null);

  function firstCard() {
    if (waiting.length > 0) return <ReceivedCard nudges={waiting} onChangeHelp={setHelp} />;
    const outcome = sent.findLast((nudge) => nudge.reply) ?? sent.at(-1);
    if (outcome) return <SentCard key={outcome.id} nudge={outcome} />;
    return quiet ? <SuggestionCard member={quiet} onNudge={setNudgedId} /> : <PermissionCard />;
  }

  return (
    <>
      {firstCard()}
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
