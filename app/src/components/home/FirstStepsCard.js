import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectRoomState } from '../../store/roomSelectors.js';
import AppText from '../../ui/AppText.js';
import Card from '../../ui/Card.js';
import { CircleCheckIcon, CircleDashedIcon } from '../../ui/icons.js';
import ListRow from '../../ui/ListRow.js';
import { spacing } from '../../ui/theme.js';

// Someone who has begun ticking things off alone needs no introduction.
function selectIsNew(state) {
  const { people, todos } = selectRoomState(state);
  return people.length === 1 && todos.every((todo) => todo.status === 'open');
}

export default function FirstStepsCard({ onInvite }) {
  const navigation = useNavigation();
  const isNew = useSelector(selectIsNew);
  const hasTodos = useSelector((state) => selectRoomState(state).todos.length > 0);
  if (!isNew) return null;

  return (
    <Card flush>
      <AppText variant="heading" heading={2} style={styles.title}>
        Get started
      </AppText>
      <ListRow
        chevron
        icon={hasTodos ? CircleCheckIcon : CircleDashedIcon}
        title="Split the goal into to-dos"
        subtitle={
          hasTodos ? 'Done. Add more at any time.' : 'Write your own, or ask for suggestions.'
        }
        onPress={() => navigation.navigate('Todos')}
      />
      <ListRow
        chevron
        divider
        icon={CircleDashedIcon}
        title="Invite your team"
        subtitle="Send them the link or the code."
        onPress={onInvite}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.card, paddingTop: spacing.gap },
});
