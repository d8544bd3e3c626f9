import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/deviceSlice.js';
import Banner from '../../ui/feedback/Banner.js';
import { CloudOffIcon } from '../../ui/icons.js';
import LoadingState from '../../ui/feedback/LoadingState.js';
import { spacing } from '../../ui/theme.js';

/** `status` is that of useOlderActivity. */
export default function FeedFooter({ hasFeed, status, onRetry }) {
  const isOnline = useSelector(selectIsOnline);
  if (hasFeed && !status) return null;
  if (status === 'failed') {
    return (
      <Banner
        icon={CloudOffIcon}
        text="Older activity did not load."
        action={{ label: 'Try again', onPress: onRetry }}
        style={styles.afterRows}
      />
    );
  }
  if (!hasFeed && !isOnline)
    return <Banner icon={CloudOffIcon} text="Activity appears when you are back online." />;
  return <LoadingState text="Loading activity…" />;
}

const styles = StyleSheet.create({
  afterRows: { marginTop: spacing.gap },
});
