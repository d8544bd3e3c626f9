import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { timeAgo } from '../../../../core/dateLabels.js';
import { selectNow } from '../../store/deviceSlice.js';
import { selectName, selectRecord } from '../../store/roomSelectors.js';
import { selectUserId } from '../../store/sessionSlice.js';
import AppText from '../../ui/AppText.js';
import {
  CalendarIcon,
  CircleCheckIcon,
  HandIcon,
  InfoIcon,
  LinkIcon,
  ListPlusIcon,
  UserPlusIcon,
} from '../../ui/icons.js';
import IconText from '../../ui/IconText.js';
import { radius, spacing } from '../../ui/theme.js';
import { themed } from '../../ui/useTheme.js';
import Touchable from '../../ui/Touchable.js';
import PersonAvatar from '../shared/PersonAvatar.js';

const MARKS = {
  joined: { icon: UserPlusIcon },
  todo_created: { icon: ListPlusIcon },
  todo_done: { icon: CircleCheckIcon, tone: 'success' },
  event_created: { icon: CalendarIcon },
  resource_added: { icon: LinkIcon },
  nudge: { icon: HandIcon },
};
// For a kind of entry that is newer than this app.
const PLAIN_MARK = { icon: InfoIcon };

function selectDeed(state, { type, targetId, text }) {
  if (type !== 'nudge') return text;
  return `nudged ${targetId === selectUserId(state) ? 'you' : selectName(state, targetId)}`;
}

const selectHasTodo = (state, { type, targetId }) =>
  type.startsWith('todo_') && selectRecord(state, 'todos', targetId) !== undefined;

function FeedRow({ entry, isFirst, isLast }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const name = useSelector((state) => selectName(state, entry.actorId));
  const deed = useSelector((state) => selectDeed(state, entry));
  const when = useSelector((state) => timeAgo(entry.createdAt, selectNow(state)));
  const hasTodo = useSelector((state) => selectHasTodo(state, entry));
  const Container = hasTodo ? Touchable : View;

  return (
    <Container
      testID="feed-entry"
      onPress={
        hasTodo ? () => navigation.navigate('TodoDetail', { todoId: entry.targetId }) : undefined
      }
      style={[styles.row, isFirst ? styles.first : styles.divided, isLast && styles.last]}
    >
      <PersonAvatar userId={entry.actorId} size={32} />
      <View style={styles.words}>
        <AppText variant="label">
          <AppText variant="label" bold>
            {name}
          </AppText>
          {` ${deed}`}
        </AppText>
        <IconText {...(MARKS[entry.type] ?? PLAIN_MARK)}>{when}</IconText>
      </View>
    </Container>
  );
}

export default memo(FeedRow);

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.card,
      paddingVertical: spacing.gap,
      backgroundColor: colors.card,
    },
    first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
    divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
    words: { flex: 1, gap: 2 },
  }),
);
