import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { timeAgo } from '../../../../../core/dateLabels.js';
import { nameList } from '../../../../../core/nudges/nudgeWords.js';
import { selectNow } from '../../../store/deviceSlice.js';
import { selectName } from '../../../store/roomSelectors.js';
import { useSave } from '../../shared/useSave.js';
import AppText from '../../../ui/AppText.js';
import Button from '../../../ui/Button.js';
import Card from '../../../ui/layout/Card.js';
import Row from '../../../ui/layout/Row.js';
import { spacing } from '../../../ui/theme.js';
import { themed } from '../../../ui/useTheme.js';
import NudgeMenuButton from '../../safety/NudgeMenuButton.js';
import PersonAvatar from '../../shared/PersonAvatar.js';
import CardHeading from '../../../ui/layout/CardHeading.js';
import ReplyButtons from './ReplyButtons.js';
import RoutineLink from './RoutineLink.js';
import TodoLink from './TodoLink.js';
import WordsBubble from './WordsBubble.js';

const SHOWN_AT_FIRST = 2;

/** All the nudges that wait in this room, newest first, as one card. */
export default function ReceivedCard({ nudges, onChangeHelp }) {
  const styles = useStyles();
  const save = useSave();
  const now = useSelector(selectNow);
  const names = useSelector(
    (state) => Object.fromEntries(nudges.map(({ fromId }) => [fromId, selectName(state, fromId)])),
    shallowEqual,
  );
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? nudges : nudges.slice(0, SHOWN_AT_FIRST);
  const isSingle = nudges.length === 1;

  return (
    <Card testID="received-nudges" style={styles.card}>
      <CardHeading
        left={<PersonAvatar userId={nudges[0].fromId} size={40} />}
        title={`${nameList(Object.values(names), 2)} nudged you`}
        detail={isSingle ? timeAgo(nudges[0].createdAt, now) : 'One reply answers them all'}
        dismissLabel="Dismiss without replying"
        onDismiss={() => nudges.forEach(({ id }) => save('nudge.dismiss', { id }))}
      />
      {shown.map(({ id, fromId, message, todoId, routineId, createdAt }) => (
        <View key={id} style={styles.nudge}>
          <AppText variant="meta" tone="muted">
            {isSingle ? null : `${names[fromId]}, ${timeAgo(createdAt, now)}`}
          </AppText>
          <Row gap={0}>
            <View style={styles.words}>
              <WordsBubble message={message} />
            </View>
            <NudgeMenuButton id={id} fromId={fromId} fromName={names[fromId]} style={styles.menu} />
          </Row>
          <TodoLink todoId={todoId} />
          <RoutineLink routineId={routineId} />
        </View>
      ))}
      {shown.length < nudges.length && (
        <Button
          small
          variant="plain"
          title={`Show ${nudges.length - shown.length} more`}
          onPress={() => setShowsAll(true)}
        />
      )}
      <ReplyButtons nudges={nudges} onChangeHelp={onChangeHelp} />
    </Card>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    card: { gap: spacing.md, borderLeftWidth: 4, borderLeftColor: colors.brand },
    nudge: { gap: spacing.sm },
    words: { flex: 1 },
    menu: { marginRight: -spacing.gap },
  }),
);
