import { StyleSheet } from 'react-native';
import Card from '../../../ui/layout/Card.js';
import { spacing } from '../../../ui/theme.js';
import LoadBar from './LoadBar.js';
import SplitButton from './SplitButton.js';
import { UNASSIGNED_NAME } from '../../shared/unassigned.js';

export default function LoadCard({ progress: { members, unassigned } }) {
  const most = Math.max(unassigned.open, ...members.map(({ open }) => open));

  return (
    <Card>
      {members.map(({ id, displayName, open }) => (
        <LoadBar key={id} name={displayName} open={open} most={most} />
      ))}
      {unassigned.open > 0 && (
        <>
          <LoadBar name={UNASSIGNED_NAME} open={unassigned.open} most={most} tone="neutral" />
          <SplitButton style={styles.button} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.xs },
});
