import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { plural } from '../../../../core/text.js';
import { selectIsOnline } from '../../store/deviceSlice.js';
import { selectIsDeviceFull, selectPendingWrites } from '../../store/outbox/outboxSlice.js';
import { selectRefusedChanges } from '../../store/outbox/photoLinks.js';
import Banner from '../../ui/feedback/Banner.js';
import { CloudOffIcon, CloudUploadIcon } from '../../ui/icons.js';
import IconText from '../../ui/IconText.js';
import Row from '../../ui/layout/Row.js';
import { spacing } from '../../ui/theme.js';
import { themed } from '../../ui/useTheme.js';
import RefusedWritesSheet from './RefusedWritesSheet.js';

// Every tap waits a moment for the server. Saying so each time would shake the page.
const NOTICEABLE_WAIT_MS = 2500;

function useIsSlow() {
  const since = useSelector((state) => selectPendingWrites(state)[0]?.queuedAt);
  const [isSlow, setIsSlow] = useState(false);
  if (isSlow && !since) setIsSlow(false);

  useEffect(() => {
    if (!since) return;
    const timer = setTimeout(
      () => setIsSlow(true),
      Date.parse(since) + NOTICEABLE_WAIT_MS - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [since]);
  return isSlow;
}

function ConnectionStrip() {
  const styles = useStyles();
  const isOnline = useSelector(selectIsOnline);
  const waiting = useSelector((state) => selectPendingWrites(state).length);
  const isSlow = useIsSlow();
  if (isOnline && !isSlow) return null;

  return (
    <Row role="status" aria-live="polite" gap={spacing.lg} style={styles.strip}>
      {!isOnline && (
        <IconText icon={CloudOffIcon} tone="warning" bold>
          Offline
        </IconText>
      )}
      {waiting > 0 && (
        <IconText icon={CloudUploadIcon} tone="warning">{`${waiting} waiting`}</IconText>
      )}
    </Row>
  );
}

/** Under every header: what has not reached the server, and what it refused. */
export default function OutboxBar() {
  const styles = useStyles();
  const refused = useSelector(selectRefusedChanges);
  const isDeviceFull = useSelector(selectIsDeviceFull);
  const [isReviewing, setIsReviewing] = useState(false);
  if (isReviewing && refused.length === 0) setIsReviewing(false);

  return (
    <>
      <ConnectionStrip />
      {isDeviceFull && (
        <Banner
          tone="warning"
          title="This device is full"
          text="Keep the app open until your changes have been sent."
          style={styles.banner}
        />
      )}
      {refused.length > 0 && (
        <Banner
          tone="danger"
          text={`Couldn’t save ${plural(refused.length, 'change')}`}
          action={{ label: 'Review', onPress: () => setIsReviewing(true) }}
          style={styles.banner}
        />
      )}
      {isReviewing && <RefusedWritesSheet writes={refused} onClose={() => setIsReviewing(false)} />}
    </>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    strip: { justifyContent: 'center', padding: spacing.xs, backgroundColor: colors.warningTint },
    banner: { borderRadius: 0 },
  }),
);
