import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectUnseenCheers } from '../../../store/notifications/cheerSelectors.js';
import {
  selectLatestSent,
  selectPromiseOffer,
  selectSuggestion,
  selectWaitingNudges,
} from '../../../store/notifications/nudgeSelectors.js';
import NudgeSheet from '../send/NudgeSheet.js';
import OpenTodoSheet from '../send/OpenTodoSheet.js';
import PermissionCard from '../../notifications/PermissionCard.js';
import { useDeferredSelector } from '../../shared/useDeferredSelector.js';
import CheersCard from './CheersCard.js';
import PromiseCard from './PromiseCard.js';
import ReceivedCard from './ReceivedCard.js';
import SentCard from './SentCard.js';
import SuggestionCard from './SuggestionCard.js';
import { useReplies } from './useReplies.js';

// Finding one reads every open to-do, so a tick does not wait for it.
function Suggestion({ onNudge, otherwise }) {
  const suggestion = useDeferredSelector(selectSuggestion);
  return suggestion ? <SuggestionCard suggestion={suggestion} onNudge={onNudge} /> : otherwise;
}

/**
 * The one place on Home where something is asked, one card at a time.
 * The sheets live here because the cards that open them can go while they are open.
 */
export default function NudgeCards() {
  const reply = useReplies();
  const waiting = useSelector(selectWaitingNudges, shallowEqual);
  const offer = useSelector(selectPromiseOffer);
  const sent = useSelector(selectLatestSent);
  const cheers = useSelector(selectUnseenCheers, shallowEqual);
  const [draft, setDraft] = useState(null);
  const [help, setHelp] = useState(null);

  function firstCard() {
    if (waiting.length > 0) return <ReceivedCard nudges={waiting} onChangeHelp={setHelp} />;
    if (offer) return <PromiseCard key={offer.nudges[0].id} offer={offer} />;
    const isCheerNewer =
      cheers.length > 0 && !(sent?.isFresh && sent.newsAt > cheers.at(-1).createdAt);
    if (isCheerNewer) return <CheersCard cheers={cheers} />;
    const sentCard = sent && <SentCard nudges={sent.nudges} />;
    if (sent?.isFresh) return sentCard;
    // The offer is answered once, while there can be a suggestion every day.
    return <PermissionCard otherwise={<Suggestion onNudge={setDraft} otherwise={sentCard} />} />;
  }

  return (
    <>
      {firstCard()}
      {draft && <NudgeSheet {...draft} onClose={() => setDraft(null)} />}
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
