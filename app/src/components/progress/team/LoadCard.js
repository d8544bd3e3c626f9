import { StyleSheet } from 'react-native';
import { loadLabel } from '../../../../../core/progress/standingWords.js';
import AppText from '../../../ui/AppText.js';
import Card from '../../../ui/layout/Card.js';
import { spacing } from '../../../ui/theme.js';
import LoadBar from './LoadBar.js';
import SplitButton from './SplitButton.js';
import { UNASSIGNED_NAME } from '../../shared/unassigned.js';

export default function LoadCard({ progress }) {
  const { members, unassigned, usesSizes } = progress;
  const most = Math.max(unassigned.hoursOpen, ...members.map(({ hoursOpen }) => hoursOpen));
  const barOf = (line) => ({
    load: loadLabel(line, progress),
    percent: (line.hoursOpen / most) * 100,
  });

  return (
    <Card>
      {members.map((member) => (
        <LoadBar key={member.id} name={member.displayName} {...barOf(member)} />
      ))}
      {unassigned.open > 0 && (
        <LoadBar name={UNASSIGNED_NAME} {...barOf(unassigned)} tone="neutral" />
      )}
      <AppText variant="meta" tone="muted">
        {usesSizes
          ? 'Hours are the team’s own estimates. A to-do without a size counts as medium.'
          : 'Some jobs are bigger than others. Give a to-do a size to compare hours.'}
      </AppText>
      {unassigned.open > 0 && <SplitButton style={styles.button} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.xs },
});
