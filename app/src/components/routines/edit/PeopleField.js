import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectMembers } from '../../../store/roomSelectors.js';
import AppText from '../../../ui/AppText.js';
import Chip from '../../../ui/Chip.js';
import { useChoiceField } from '../../../ui/forms/useChoiceField.js';
import Row from '../../../ui/layout/Row.js';

/** Everyone, which takes in those who join later, or chosen members. */
export default function PeopleField() {
  const members = useSelector(selectMembers);
  const { value, error, onChange } = useChoiceField('memberIds');
  const chosen = value ?? [];

  function toggle(id) {
    const next = chosen.includes(id) ? chosen.filter((each) => each !== id) : [...chosen, id];
    onChange(members.some((member) => next.includes(member.id)) ? next : null);
  }

  return (
    <View role="group" aria-label="Who" style={styles.field}>
      <AppText aria-hidden variant="meta" tone="muted">
        Who
      </AppText>
      <Row wrap>
        <Chip title="Everyone" selected={!value} onPress={() => onChange(null)} />
        {members.map(({ id, displayName }) => (
          <Chip
            key={id}
            title={displayName}
            selected={chosen.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </Row>
      <AppText role="alert" variant="meta" tone="danger">
        {error}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
