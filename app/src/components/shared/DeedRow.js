import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectName, selectRecord } from '../../store/roomSelectors.js';
import AppText from '../../ui/AppText.js';
import IconText from '../../ui/IconText.js';
import { asSubject, inReadingOrder } from '../../ui/readingOrder.js';
import { useIsCramped } from '../../ui/layout/useIsCramped.js';
import { radius, spacing } from '../../ui/theme.js';
import Touchable from '../../ui/Touchable.js';
import { themed } from '../../ui/useTheme.js';
import PersonAvatar from './PersonAvatar.js';

/**
 * Who did what and when, as one row of a card. By default it opens its to-do while that exists.
 * `right` stands under the words if it `isWide`, or the text is large.
 * A control of its own goes in `action`, outside the row's target.
 */
export default function DeedRow({
  actorId,
  deed,
  mark,
  when,
  todoId,
  isFirst,
  isLast,
  testID,
  right,
  isWide,
  action,
  onPress,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isUnder = useIsCramped() || isWide;
  const name = useSelector((state) => selectName(state, actorId));
  const hasTodo = useSelector((state) => selectRecord(state, 'todos', todoId) !== undefined);
  const openTodo = hasTodo ? () => navigation.navigate('TodoDetail', { todoId }) : undefined;
  const handlePress = onPress ?? openTodo;
  const Container = handlePress ? Touchable : View;

  return (
    <View
      testID={testID}
      style={[styles.row, isFirst ? styles.first : styles.divided, isLast && styles.last]}
    >
      <Container onPress={handlePress} style={styles.main}>
        <PersonAvatar userId={actorId} size={32} />
        <View style={styles.words}>
          <AppText variant="label">
            <AppText variant="label" bold>
              {asSubject(name)}
            </AppText>
            {inReadingOrder(` ${deed}`)}
          </AppText>
          <IconText {...mark}>{when}</IconText>
          {isUnder && right}
        </View>
        {!isUnder && right}
      </Container>
      {action}
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: spacing.sm,
      backgroundColor: colors.card,
    },
    main: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingLeft: spacing.card,
      paddingRight: spacing.sm,
      paddingVertical: spacing.gap,
    },
    first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
    divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
    words: { flex: 1, gap: 2 },
  }),
);
