import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { copyOf } from '../../../../../core/copies.js';
import { dateOf, shortDate } from '../../../../../core/dates.js';
import { isDone, isStarted } from '../../../../../core/progress/todoFacts.js';
import { factsLine, plural } from '../../../../../core/text.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { selectName } from '../../../store/roomSelectors.js';
import { selectUserId } from '../../../store/sessionSlice.js';
import { selectCopies, selectEveryoneIn } from '../../../store/todoSelectors.js';
import Button from '../../../ui/Button.js';
import Badge from '../../../ui/feedback/Badge.js';
import { CheckIcon } from '../../../ui/icons.js';
import Card from '../../../ui/layout/Card.js';
import ListRow from '../../../ui/layout/ListRow.js';
import Row from '../../../ui/layout/Row.js';
import SectionHeader from '../../../ui/layout/SectionHeader.js';
import { useIsCramped } from '../../../ui/layout/useIsCramped.js';
import { spacing } from '../../../ui/theme.js';
import RemindRestButton from '../../nudges/send/RemindRestButton.js';
import { selectEveryoneCount } from '../../shared/assignees.js';
import { HELP_MARK } from '../../shared/marks.js';
import PersonAvatar from '../../shared/PersonAvatar.js';
import { useSave } from '../../shared/useSave.js';
import CopySheet from './CopySheet.js';

function markOf(copy, today) {
  if (!copy) return { title: 'No copy' };
  if (copy.needsHelp && !isDone(copy)) return HELP_MARK;
  if (!isDone(copy)) return { title: isStarted(copy) ? 'Started' : 'Not yet' };
  return {
    title: `Done ${shortDate(dateOf(copy.doneAt), today)}`,
    tone: 'success',
    icon: CheckIcon,
  };
}

const contentsOf = ({ memo, photoKeys }) =>
  factsLine(memo && 'Memo', photoKeys.length > 0 && plural(photoKeys.length, 'photo'));

function CopyRow({ userId, copy, onTake, onRead }) {
  const today = useSelector(selectToday);
  const isMe = useSelector(selectUserId) === userId;
  const name = useSelector((state) => selectName(state, userId));
  const canRead = Boolean(copy) && !isMe;
  const isCramped = useIsCramped();
  const standing =
    !copy && isMe ? (
      <Button small title="Add my copy" onPress={onTake} />
    ) : (
      <Badge {...markOf(copy, today)} />
    );
  return (
    <ListRow
      divider
      left={<PersonAvatar userId={userId} size={32} />}
      title={isMe ? `${name} (you)` : name}
      subtitle={canRead ? contentsOf(copy) : undefined}
      right={!isCramped && standing}
      onPress={canRead ? onRead : undefined}
    >
      {isCramped && <Row>{standing}</Row>}
    </ListRow>
  );
}

/** Who has done their copy of an Everyone to-do. A teammate's row opens theirs, to read. */
export default function EveryoneCard({ todo }) {
  const save = useSave();
  const today = useSelector(selectToday);
  const userIds = useSelector((state) => selectEveryoneIn(state, todo.groupId), shallowEqual);
  const copies = useSelector((state) => selectCopies(state, todo.groupId));
  const count = useSelector((state) => selectEveryoneCount(state, todo.groupId));
  const [readId, setReadId] = useState(null);
  const read = readId && copyOf(readId, copies);

  return (
    <Card flush>
      <SectionHeader title="Who has done theirs" detail={count} style={styles.header} />
      {userIds.map((userId) => (
        <CopyRow
          key={userId}
          userId={userId}
          copy={copyOf(userId, copies)}
          onTake={() => save('todo.takeCopy', { body: { todoId: todo.id } })}
          onRead={() => setReadId(userId)}
        />
      ))}
      <RemindRestButton todoId={todo.id} title={todo.title} style={styles.remind} />
      {read && <CopySheet copy={read} mark={markOf(read, today)} onClose={() => setReadId(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  remind: { margin: spacing.card, marginTop: spacing.sm },
  header: {
    flexWrap: 'wrap',
    rowGap: 0,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
  },
});
