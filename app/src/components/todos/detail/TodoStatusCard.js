import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { assigneeOf } from '../../../../../core/copies.js';
import { dueLabel } from '../../../../../core/dateLabels.js';
import { dateOf, shortDate } from '../../../../../core/dates.js';
import { isDone, isOverdue } from '../../../../../core/progress/todoFacts.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { selectDueDay } from '../../../store/progressSelectors.js';
import { selectUserId } from '../../../store/sessionSlice.js';
import { useSave } from '../../shared/useSave.js';
import AppText from '../../../ui/AppText.js';
import Badge from '../../../ui/feedback/Badge.js';
import Button from '../../../ui/Button.js';
import Card from '../../../ui/layout/Card.js';
import Chip from '../../../ui/Chip.js';
import { HandHelpingIcon, UsersIcon } from '../../../ui/icons.js';
import Row from '../../../ui/layout/Row.js';
import { spacing } from '../../../ui/theme.js';
import CheerButton from '../../nudges/CheerButton.js';
import CheeredBy from '../../nudges/CheeredBy.js';
import PromiseNote from '../../nudges/PromiseNote.js';
import NudgeButton from '../../nudges/send/NudgeButton.js';
import { useAskForHelp } from '../../nudges/useAskForHelp.js';
import { HELP_MARK, STARTED_MARK } from '../../shared/marks.js';
import TakeButton from '../../shared/TakeButton.js';
import { selectTickNote } from '../../shared/assignees.js';
import TodoCheckbox from '../TodoCheckbox.js';

/** The top of the detail screen: its children, the tick, and what a teammate can do to help. */
export default function TodoStatusCard({ todo, children }) {
  const { id, assigneeId, groupId, startedAt, needsHelp } = todo;
  const save = useSave();
  const askForHelp = useAskForHelp(todo);
  const today = useSelector(selectToday);
  const myId = useSelector(selectUserId);
  const tickNote = useSelector((state) => selectTickNote(state, todo));
  const dueDay = useSelector((state) => selectDueDay(state, todo));
  const done = isDone(todo);
  const overdue = isOverdue(todo, today, dueDay);
  const isMine = assigneeId === myId;
  const canStart = !done && (isMine || !assigneeId);
  const started = startedAt && `Started ${shortDate(dateOf(startedAt), today)}`;
  const doneWords = done && [`Done ${shortDate(dateOf(todo.doneAt), today)}`, tickNote];

  return (
    <Card urgent={overdue}>
      {groupId && (
        <Row>
          <Badge
            tone="brand"
            icon={UsersIcon}
            title={isMine ? 'For everyone · your copy' : 'For everyone'}
          />
        </Row>
      )}
      {children}
      <Row spread wrap>
        <TodoCheckbox todo={todo} style={styles.tick}>
          <AppText tone={done ? 'success' : 'default'} style={styles.shrink}>
            {done ? doneWords.filter(Boolean).join(', ') : 'Mark as done'}
          </AppText>
        </TodoCheckbox>
        {!done && (
          <Row wrap style={styles.shrink}>
            {started && !canStart && <Badge {...STARTED_MARK} title={started} />}
            {dueDay && (
              <Badge title={dueLabel(dueDay, today)} tone={overdue ? 'danger' : 'neutral'} />
            )}
          </Row>
        )}
      </Row>
      <PromiseNote todoId={id} />
      <CheeredBy targetId={id} />
      <CheerButton deed={{ todoId: id }} subject={todo.title} />
      {canStart && (
        <Row wrap>
          <Chip
            icon={STARTED_MARK.icon}
            title={started || (isMine ? 'Start' : 'Take and start')}
            selected={Boolean(started)}
            style={styles.grow}
            onPress={() =>
              save('todo.update', { id, body: { started: !started, ifHeldBy: assigneeOf(todo) } })
            }
          />
          {askForHelp && (
            <Button
              small
              variant="secondary"
              icon={HandHelpingIcon}
              title="Ask for help"
              style={styles.grow}
              onPress={askForHelp}
            />
          )}
        </Row>
      )}
      {needsHelp && (
        <Row spread wrap>
          <Badge {...HELP_MARK} />
          {isMine && (
            <Button
              small
              variant="secondary"
              title="I can manage now"
              onPress={() => save('todo.update', { id, body: { needsHelp: false } })}
            />
          )}
          <TakeButton todo={todo} />
        </Row>
      )}
      {overdue && assigneeId && <NudgeButton toId={assigneeId} todoId={id} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tick: { flexShrink: 1, marginLeft: -spacing.gap },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
});
