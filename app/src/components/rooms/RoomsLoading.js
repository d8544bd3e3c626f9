import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../ui/Button.js';
import EmptyState from '../../ui/feedback/EmptyState.js';
import { HourglassIcon } from '../../ui/icons.js';
import LoadingState from '../../ui/feedback/LoadingState.js';

const PATIENCE_MS = 8000;

/** The wait for the first list of rooms. If the server is in trouble, it says so and offers a way on. */
export default function RoomsLoading() {
  const navigation = useNavigation();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isSlow) return <LoadingState text="Loading your rooms…" />;
  return (
    <EmptyState
      icon={HourglassIcon}
      title="Your rooms haven’t loaded yet"
      text="The server is slow or in trouble. They will appear as soon as it answers."
      style={styles.state}
    >
      <Button
        title="Your account"
        variant="secondary"
        onPress={() => navigation.navigate('Account')}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center' },
});
