import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectMutedPeople } from '../../store/notifications/nudgeSelectors.js';
import Button from '../../ui/Button.js';
import { BellOffIcon } from '../../ui/icons.js';
import Card from '../../ui/layout/Card.js';
import ListRow from '../../ui/layout/ListRow.js';
import { spacing } from '../../ui/theme.js';
import { useSave } from '../shared/useSave.js';

export default function MutedCard() {
  const save = useSave();
  const people = useSelector(selectMutedPeople);
  if (people.length === 0) return null;
  return (
    <Card flush style={styles.card}>
      {people.map(({ id: userId, displayName }, index) => (
        <ListRow
          key={userId}
          divider={index > 0}
          icon={BellOffIcon}
          title={displayName}
          subtitle="Muted"
          action={
            <Button
              small
              variant="plain"
              title="Unmute"
              label={`Unmute ${displayName}`}
              onPress={() => save('mute.set', { body: { userId, muted: false } })}
            />
          }
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
});
