import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { dateOf, longDate } from '../../../../core/dates.js';
import { selectIsOnline, selectToday } from '../../store/deviceSlice.js';
import { selectRoom } from '../../store/roomSelectors.js';
import AppText from '../../ui/AppText.js';
import Banner from '../../ui/feedback/Banner.js';
import LoadingState from '../../ui/feedback/LoadingState.js';
import { CloudOffIcon } from '../../ui/icons.js';
import { spacing } from '../../ui/theme.js';

/** Under the lines: why there are no more. `createdAt` is that of the room or of the to-do. */
export default function HistoryEnd({ history, createdAt, isLoadingOlder }) {
  const today = useSelector(selectToday);
  const isOnline = useSelector(selectIsOnline);
  const keptFrom = useSelector((state) => selectRoom(state)?.historyFrom);
  const { lines, hasOlder, hasFailed, retry } = history;

  function notice() {
    if (!isOnline) {
      const what = lines ? 'More history' : 'History';
      return <Banner icon={CloudOffIcon} text={`${what} appears when you are back online.`} />;
    }
    if (hasFailed) {
      const action = { label: 'Try again', onPress: retry };
      return <Banner icon={CloudOffIcon} text="History did not load." action={action} />;
    }
    if (!lines || isLoadingOlder) return <LoadingState text="Loading history…" />;
    if (hasOlder || !(createdAt < keptFrom)) return null;
    return (
      <AppText variant="meta" tone="muted" center>
        {`Changes before ${longDate(dateOf(keptFrom), today)} were not kept.`}
      </AppText>
    );
  }
  const content = notice();
  return content && <View style={styles.end}>{content}</View>;
}

const styles = StyleSheet.create({
  end: { marginTop: spacing.gap },
});
