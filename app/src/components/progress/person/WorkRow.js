import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { dueLabel } from '../../../../../core/dateLabels.js';
import { dateOf, shortDate } from '../../../../../core/dates.js';
import { hoursLabel, hoursOf } from '../../../../../core/progress/sizes.js';
import {
  creditedTo,
  isDone,
  isOverdue,
  isStarted,
} from '../../../../../core/progress/todoFacts.js';
import { factsLine } from '../../../../../core/text.js';
import { selectDueDay } from '../../../store/progressSelectors.js';
import { selectName } from '../../../store/roomSelectors.js';
import Badge from '../../../ui/feedback/Badge.js';
import IconButton from '../../../ui/IconButton.js';
import { CircleCheckIcon, EllipsisIcon } from '../../../ui/icons.js';
import ListRow from '../../../ui/layout/ListRow.js';
import Row from '../../../ui/layout/Row.js';
import { spacing } from '../../../ui/theme.js';
import { useTheme } from '../../../ui/useTheme.js';
import CheerButton from '../../nudges/CheerButton.js';
import NudgeButton from '../../nudges/send/NudgeButton.js';
import PhotoThumbnail from '../../photos/PhotoThumbnail.js';
import { HELP_MARK, STARTED_MARK } from '../../shared/marks.js';
import TakeButton from '../../shared/TakeButton.js';

function whenAndWho(todo, dueDay, tickerName, today) {
  if (!isDone(todo)) return dueDay ? dueLabel(dueDay, today) : 'No due date';
  const done = `Done ${shortDate(dateOf(todo.doneAt), today)}`;
  return todo.doneBy === creditedTo(todo) ? done : `${done}, ticked by ${tickerName}`;
}

function WorkRow({ todo, today, divider, onMore }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const tickerName = useSelector((state) => selectName(state, todo.doneBy));
  const dueDay = useSelector((state) => selectDueDay(state, todo));
  const { id, title, assigneeId, needsHelp, size } = todo;
  const facts = [
    whenAndWho(todo, dueDay, tickerName, today),
    size && hoursLabel(hoursOf(todo)),
    isStarted(todo) && STARTED_MARK.title,
  ];

  const actions = (
    <Row gap={0}>
      {assigneeId && isOverdue(todo, today, dueDay) && (
        <NudgeButton compact subject={`about ${title}`} toId={assigneeId} todoId={id} />
      )}
      <IconButton icon={EllipsisIcon} label={`Options for ${title}`} onPress={() => onMore(id)} />
    </Row>
  );
  return (
    <View>
      <ListRow
        divider={divider}
        left={isDone(todo) && <CircleCheckIcon size={20} color={colors.success} />}
        title={title}
        subtitle={factsLine(...facts)}
        right={isDone(todo) && <PhotoThumbnail photoKey={todo.photoKeys.at(-1)} size={44} />}
        action={
          isDone(todo) ? <CheerButton compact deed={{ todoId: id }} subject={title} /> : actions
        }
        onPress={() => navigation.navigate('TodoDetail', { todoId: id })}
      />
      {needsHelp && (
        <Row spread wrap style={styles.help}>
          <Badge {...HELP_MARK} />
          <TakeButton todo={todo} variant="secondary" />
        </Row>
      )}
    </View>
  );
}

export default memo(WorkRow);

const styles = StyleSheet.create({
  help: { paddingHorizontal: spacing.card, paddingBottom: spacing.gap },
});
