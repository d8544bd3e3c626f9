import { StyleSheet } from 'react-native';
import AppText from '../../ui/AppText.js';
import Card from '../../ui/layout/Card.js';
import Row from '../../ui/layout/Row.js';
import WaitingDot from '../shared/WaitingDot.js';
import RoomStanding from '../progress/RoomStanding.js';
import DDayBadge from './DDayBadge.js';

export default function RoomCard({ room, onPress }) {
  return (
    <Card testID="room-card" onPress={onPress}>
      <Row>
        <AppText variant="cardTitle" numberOfLines={2} style={styles.name}>
          {room.name}
        </AppText>
        <WaitingDot roomId={room.id} />
        <DDayBadge endDate={room.endDate} />
      </Row>
      <AppText variant="label" tone="muted" numberOfLines={2}>
        {room.goal}
      </AppText>
      <RoomStanding roomId={room.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
