import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { shortDate } from '../../../../../core/dates.js';
import { quoted } from '../../../../../core/nudges/nudgeWords.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { selectOpenTodosOf } from '../../../store/notifications/nudgeSelectors.js';
import Button from '../../../ui/Button.js';
import { HandHelpingIcon, PlaneIcon, ThumbsUpIcon } from '../../../ui/icons.js';
import Row from '../../../ui/layout/Row.js';
import AwaySheet from '../AwaySheet.js';
import { useReplies } from './useReplies.js';

export default function ReplyButtons({ nudges, onChangeHelp }) {
  const reply = useReplies();
  const today = useSelector(selectToday);
  const myTodos = useSelector((state) => selectOpenTodosOf(state, nudges[0].toId));
  const [isChoosingDate, setIsChoosingDate] = useState(false);

  function handleNeedHelp() {
    const namedId = nudges.find(({ todoId }) => todoId)?.todoId;
    const todo = myTodos.find(({ id }) => id === namedId) ?? myTodos[0];
    const change = { label: 'Change', onPress: () => onChangeHelp({ nudges, todoId: todo.id }) };
    reply(
      nudges,
      { reply: 'need_help', todoId: todo?.id },
      {
        text: todo && `${quoted(todo.title)} is marked as needing help.`,
        action: myTodos.length > 1 ? change : undefined,
      },
    );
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
      {isChoosingDate && <AwaySheet onPick={handleAway} onClose={() => setIsChoosingDate(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  whole: { flexBasis: '100%' },
  half: { flexGrow: 1, paddingHorizontal: 6 },
});
