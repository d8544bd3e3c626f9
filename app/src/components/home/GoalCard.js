import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { shortDate } from '../../../../core/dates.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectRoom } from '../../store/roomSelectors.js';
import AppText from '../../ui/AppText.js';
import Card from '../../ui/layout/Card.js';
import IconButton from '../../ui/IconButton.js';
import { PencilIcon } from '../../ui/icons.js';
import { spacing } from '../../ui/theme.js';

// The room itself changes with every write.
function selectGoal(state) {
  const room = selectRoom(state);
  return room && { goal: room.goal, startDate: room.startDate, endDate: room.endDate };
}

export default function GoalCard() {
  const navigation = useNavigation();
  const room = useSelector(selectGoal, shallowEqual);
  const today = useSelector(selectToday);
  if (!room) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <AppText variant="meta" tone="muted">
          {`Goal · ${shortDate(room.startDate, today)} – ${shortDate(room.endDate, today)}`}
        </AppText>
        <AppText variant="heading" heading={1}>
          {room.goal}
        </AppText>
      </View>
      <IconButton
        icon={PencilIcon}
        size={20}
        label="Edit room"
        style={styles.edit}
        onPress={() => navigation.navigate('EditRoom')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  words: { flex: 1, gap: 2 },
  edit: { margin: -spacing.sm },
});
