import { useState } from 'react';
import { useSelector } from 'react-redux';
import { byId } from '../../../../core/roomState.js';
import { selectConfirmedRoom } from '../../store/roomSelectors.js';
import Button from '../../ui/Button.js';
import Section from '../../ui/layout/Section.js';
import HistoryEnd from './HistoryEnd.js';
import HistoryRow from './HistoryRow.js';
import { useHistory } from './useHistory.js';

const FIRST_LINES = 4;

/** The to-do itself says who made it, also offline and from before history was kept. */
function withMaking({ lines = [], hasOlder }, { id, title, createdBy, createdAt }) {
  if (hasOlder || lines.some(({ field }) => field === 'created')) return lines;
  return [...lines, { todoId: id, title, field: 'created', actorId: createdBy, at: createdAt }];
}

export default function TodoHistory({ todo }) {
  const confirmed = useSelector((state) =>
    byId(selectConfirmedRoom(state, todo.roomId).todos).get(todo.id),
  );
  const history = useHistory(confirmed, todo.id);
  const [isWhole, setIsWhole] = useState(false);
  const all = withMaking(history, todo);
  const shown = isWhole ? all : all.slice(0, FIRST_LINES);
  const isCut = shown.length < all.length;

  return (
    <Section title="History">
      {shown.map((line, index) => (
        <HistoryRow
          key={`${line.at} ${line.field}`}
          onItsPage
          line={line}
          isFirst={index === 0}
          isLast={index === shown.length - 1}
        />
      ))}
      {(isCut || history.hasOlder) && (
        <Button
          small
          variant="plain"
          title="Show earlier changes"
          onPress={isCut ? () => setIsWhole(true) : history.loadOlder}
        />
      )}
      {!isCut && <HistoryEnd history={history} createdAt={todo.createdAt} />}
    </Section>
  );
}
