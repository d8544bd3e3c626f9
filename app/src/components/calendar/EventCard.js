import { StyleSheet } from 'react-native';
import { timeLabel } from '../../../../core/events/ownTimes.js';
import AppText from '../../ui/AppText.js';
import Card from '../../ui/layout/Card.js';
import { ClockIcon } from '../../ui/icons.js';
import IconText from '../../ui/IconText.js';
import { spacing } from '../../ui/theme.js';

export default function EventCard({ event, onPress }) {
  return (
    <Card style={styles.card} onPress={onPress}>
      <AppText bold>{event.title}</AppText>
      <IconText icon={ClockIcon} tone="brand">
        {timeLabel(event) + (event.seriesId ? ' · Weekly' : '')}
      </IconText>
      <AppText variant="label" tone="muted" numberOfLines={4}>
        {event.note}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
