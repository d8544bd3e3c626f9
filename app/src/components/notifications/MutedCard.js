import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectMutedPeople } from '../../store/notifications/nudgeSelectors.js';
import Button from '../../ui/Button.js';
import { BellOffIcon } from '../../ui/icons.js';
import Card from '../../ui/layout/Card.js';
import ListRow from '../../ui/layout/ListRow.js';
import { useIsCramped } from '../../ui/layout/useIsCramped.js';
import { spacing } from '../../ui/theme.js';
import { useSave } from '../shared/useSave.js';

function MutedRow({ person: { id: userId, displayName }, divider }) {
  const save = useSave();
  const isCramped = useIsCramped();
  const unmute = (
    <Button
      small
      variant={isCramped ? 'secondary' : 'plain'}
      title="Unmute"
      label={`Unmute ${displayName}`}
      onPress={() => save('mute.set', { body: { userId, muted: false } })}
    />
  );
  return (
    <ListRow
      divider={divider}
      icon={BellOffIcon}
      title={displayName}
      subtitle={isCramped ? undefined : 'Muted'}
      action={!isCramped && unmute}
    >
      {isCramped && unmute}
    </ListRow>
  );
}

export default function MutedCard() {
  const people = useSelector(selectMutedPeople);
  if (people.length === 0) return null;
  return (
    <Card flush style={styles.card}>
      {people.map((person, index) => (
        <MutedRow key={person.id} person={person} divider={index > 0} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
});
