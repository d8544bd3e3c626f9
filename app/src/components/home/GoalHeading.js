import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { shortDate } from '../../../../core/dates.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectRoom } from '../../store/roomSelectors.js';
import AppText from '../../ui/AppText.js';
import IconButton from '../../ui/IconButton.js';
import { PencilIcon } from '../../ui/icons.js';
import { sizes, spacing } from '../../ui/theme.js';
import Touchable from '../../ui/Touchable.js';

const LINES_AT_FIRST = 3;

// The room itself changes with every write.
function selectGoal(state) {
  const room = selectRoom(state);
  return room && { goal: room.goal, startDate: room.startDate, endDate: room.endDate };
}

/** A long goal is cut short until it is tapped, to leave the first screen to today. */
export default function GoalHeading() {
  const navigation = useNavigation();
  const room = useSelector(selectGoal, shallowEqual);
  const today = useSelector(selectToday);
  const [isWhole, setIsWhole] = useState(false);
  if (!room) return null;

  return (
    <View style={styles.goal}>
      <Touchable aria-expanded={isWhole} onPress={() => setIsWhole(!isWhole)} style={styles.words}>
        <AppText variant="meta" tone="muted">
          {`Goal · ${shortDate(room.startDate, today)} – ${shortDate(room.endDate, today)}`}
        </AppText>
        <AppText variant="heading" heading={1} numberOfLines={isWhole ? undefined : LINES_AT_FIRST}>
          {room.goal}
        </AppText>
      </Touchable>
      <IconButton
        icon={PencilIcon}
        size={20}
        label="Edit room"
        style={styles.edit}
        onPress={() => navigation.navigate('EditRoom')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  goal: { flexDirection: 'row', marginTop: -spacing.xs, paddingLeft: spacing.xs },
  words: { flex: 1, gap: 2, minHeight: sizes.target },
  edit: { marginRight: -spacing.xs },
});
