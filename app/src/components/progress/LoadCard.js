import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../ui/Button.js';
import Card from '../../ui/Card.js';
import { ScaleIcon } from '../../ui/icons.js';
import { spacing } from '../../ui/theme.js';
import LoadBar from './LoadBar.js';
import SplitSheet from './SplitSheet.js';
import { UNASSIGNED_NAME } from './unassigned.js';

export default function LoadCard({ progress: { members, unassigned } }) {
  const [splitting, setSplitting] = useState(false);
  const most = Math.max(unassigned.open, ...members.map(({ open }) => open));

  return (
    <Card>
      {members.map(({ id, displayName, open }) => (
        <LoadBar key={id} name={displayName} open={open} most={most} />
      ))}
      {unassigned.open > 0 && (
        <>
          <LoadBar name={UNASSIGNED_NAME} open={unassigned.open} most={most} tone="neutral" />
          <Button
            small
            variant="secondary"
            icon={ScaleIcon}
            title="Split evenly"
            onPress={() => setSplitting(true)}
            style={styles.button}
          />
        </>
      )}
      {splitting && <SplitSheet onClose={() => setSplitting(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.xs },
});
