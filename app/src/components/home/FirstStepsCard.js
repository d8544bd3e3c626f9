import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../ui/AppText.js';
import Card from '../../ui/layout/Card.js';
import { CircleCheckIcon, CircleDashedIcon } from '../../ui/icons.js';
import ListRow from '../../ui/layout/ListRow.js';
import { spacing } from '../../ui/theme.js';

export default function FirstStepsCard({ hasPlan, onInvite }) {
  const navigation = useNavigation();

  return (
    <Card flush>
      <AppText variant="heading" heading={2} style={styles.title}>
        Get started
      </AppText>
      <ListRow
        chevron
        icon={hasPlan ? CircleCheckIcon : CircleDashedIcon}
        title="Split the goal into to-dos"
        subtitle={
          hasPlan ? 'Done. Add more at any time.' : 'Write your own, or ask for suggestions.'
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
