import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ownTimes, timeLabel } from '../../../../core/events/ownTimes.js';
import { CalendarIcon } from '../../ui/icons.js';
import { sizes } from '../../ui/theme.js';
import { useTheme } from '../../ui/useTheme.js';
import TodayRow from './TodayRow.js';

function TodayEventRow({ event, roomName }) {
  const { colors } = useTheme();
  const day = { screen: 'Calendar', params: { date: ownTimes(event).date } };
  return (
    <TodayRow
      record={event}
      facts={[timeLabel(event)]}
      tone="brand"
      roomName={roomName}
      place={['Room', day, { pop: true }]}
      box={
        <View style={styles.icon}>
          <CalendarIcon size={22} color={colors.accent} />
        </View>
      }
    />
  );
}

export default memo(TodayEventRow);

const styles = StyleSheet.create({
  icon: { width: sizes.target, alignItems: 'center' },
});
