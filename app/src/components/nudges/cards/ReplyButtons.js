import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { shortDate } from '../../../../../core/dates.js';
import { quoted } from '../../../../../core/nudges/nudgeWords.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { selectOpenTodosOf } from '../../../store/notifications/nudgeSelectors.js';
import Button from '../../../ui/Button.js';
import { HandHelpingIcon, PlaneIcon, ThumbsUpIcon } from '../../../ui/icons.js';
import Row from '../../../ui/layout/Row.js';
import AwaySheet from '../AwaySheet.js';
import OpenTodoSheet from '../send/OpenTodoSheet.js';
import { useReplies } from './useReplies.js';

export default function ReplyButtons({ nudges, onChangeHelp }) {
  const reply = useReplies();
  const today = useSelector(selectToday);
  const myTodos = useSelector((state) => selectOpenTodosOf(state, nudges[0].toId), shallowEqual);
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const [isChoosingTodo, setIsChoosingTodo] = useState(false);
  const namedId = nudges.find(({ todoId }) => todoId)?.todoId;

  function askForHelp(todoId) {
    const todo = myTodos.find(({ id }) => id === todoId);
    const change = { label: 'Change', onPress: () => onChangeHelp({ nudges, todoId: todo.id }) };
    reply(
      nudges,
      { reply: 'need_help', todoId: todo?.id },
      {
        text: todo && `${quoted(todo.title)} is marked as needing help.`,
        action: todo && myTodos.length > 1 ? change : undefined,
      },
    );
  }

  // The whole team hears of it, so with several to-dos nothing is marked on a guess.
  function handleNeedHelp() {
    if (nudges.every(({ routineId }) => routineId)) askForHelp();
    else if (myTodos.length > 1) setIsChoosingTodo(true);
    else askForHelp(myTodos[0]?.id);
  }

  function handleAway(until) {
    reply(nudges, { reply: 'away', until }, { text: `Away until ${shortDate(until, today)}.` });
  }

  const secondary = { small: true, variant: 'secondary', style: styles.half };
  return (
    <Row wrap>
      <Button
        small
        icon={ThumbsUpIcon}
        title="On it"
        style={styles.whole}
        onPress={() => reply(nudges, { reply: 'on_it' })}
      />
      <Button {...secondary} icon={HandHelpingIcon} title="Need help" onPress={handleNeedHelp} />
      <Button
        {...secondary}
        icon={PlaneIcon}
        title="Away until…"
        onPress={() => setIsChoosingDate(true)}
      />
      {isChoosingTodo && (
        <OpenTodoSheet
          title="Where do you need help?"
          subtitle="Your teammates are told, and one of them can take it over."
          userId={nudges[0].toId}
          firstId={namedId}
          onSelect={askForHelp}
          onClose={() => setIsChoosingTodo(false)}
        />
      )}
      {isChoosingDate && <AwaySheet onPick={handleAway} onClose={() => setIsChoosingDate(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  whole: { flexBasis: '100%' },
  half: { flexGrow: 1, paddingHorizontal: 6 },
});
