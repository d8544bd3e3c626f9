import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { dateOf, shortDate } from '../../../../../core/dates.js';
import { isDone } from '../../../../../core/progress/todoFacts.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { selectMembers } from '../../../store/roomSelectors.js';
import { selectUserId } from '../../../store/sessionSlice.js';
import { selectCopies } from '../../../store/todoSelectors.js';
import { useSave } from '../../shared/useSave.js';
import Badge from '../../../ui/feedback/Badge.js';
import Button from '../../../ui/Button.js';
import Card from '../../../ui/layout/Card.js';
import { CheckIcon } from '../../../ui/icons.js';
import ListRow from '../../../ui/layout/ListRow.js';
import SectionHeader from '../../../ui/layout/SectionHeader.js';
import { spacing } from '../../../ui/theme.js';
import { HELP_MARK } from '../../shared/marks.js';
import PersonAvatar from '../../shared/PersonAvatar.js';
import { selectEveryoneCount } from '../../shared/assignees.js';

function markOf(copy, today) {
  if (!copy) return { title: 'No copy' };
  if (!isDone(copy)) return copy.needsHelp ? HELP_MARK : { title: 'Not yet' };
  return {
    title: `Done ${shortDate(dateOf(copy.doneAt), today)}`,
    tone: 'success',
    icon: CheckIcon,
  };
}

/** Who has done their copy of an Everyone to-do. A row opens that person's copy. */
export default function EveryoneCard({ todo }) {
  const navigation = useNavigation();
  const save = useSave();
  const today = useSelector(selectToday);
  const myId = useSelector(selectUserId);
  const members = useSelector(selectMembers);
  const copies = useSelector((state) => selectCopies(state, todo.groupId));
  const count = useSelector((state) => selectEveryoneCount(state, todo.groupId));

  function handleTake() {
    const write = save('todo.takeCopy', { body: { todoId: todo.id } });
    if (write) navigation.replace('TodoDetail', { todoId: write.id });
  }

  return (
    <Card flush>
      <SectionHeader title="Who has done theirs" detail={count} style={styles.header} />
      {members.map(({ id, displayName }) => {
        const copy = copies.find(({ assigneeId }) => assigneeId === id);
        const canTake = !copy && id === myId;
        const canOpen = copy && copy.id !== todo.id;
        return (
          <ListRow
            key={id}
            divider
            left={<PersonAvatar userId={id} size={32} />}
            title={displayName}
            right={!canTake && <Badge {...markOf(copy, today)} />}
            action={canTake && <Button small title="Add my copy" onPress={handleTake} />}
            onPress={canOpen ? () => navigation.push('TodoDetail', { todoId: copy.id }) : undefined}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.card },
});
