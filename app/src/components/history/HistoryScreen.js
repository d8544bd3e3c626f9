import { useCallback } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectRoom } from '../../store/roomSelectors.js';
import AppText from '../../ui/AppText.js';
import EmptyState from '../../ui/feedback/EmptyState.js';
import { HistoryIcon } from '../../ui/icons.js';
import Screen from '../../ui/layout/Screen.js';
import { spacing } from '../../ui/theme.js';
import HistoryEnd from './HistoryEnd.js';
import HistoryRow from './HistoryRow.js';
import { useHistory } from './useHistory.js';

const ABOUT = 'Who changed which to-do or deadline, and when. Nobody can edit this list.';

function RoomHistory({ room }) {
  const history = useHistory(room.revision);
  const { lines, hasOlder, hasFailed, loadOlder } = history;
  const oldest = hasOlder ? null : lines?.at(-1);
  const renderItem = useCallback(
    ({ item, index }) => <HistoryRow line={item} isFirst={index === 0} isLast={item === oldest} />,
    [oldest],
  );
  const header =
    lines?.length === 0 ? (
      <EmptyState icon={HistoryIcon} title="No changes yet" text={ABOUT} />
    ) : (
      <AppText variant="label" tone="muted" style={styles.about}>
        {ABOUT}
      </AppText>
    );

  return (
    <Screen scroll={false}>
      <FlatList
        testID="history"
        data={lines}
        keyExtractor={({ at }) => at}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListFooterComponent={
          <HistoryEnd history={history} createdAt={room.createdAt} isLoadingOlder={hasOlder} />
        }
        onEndReached={hasFailed ? undefined : loadOlder}
        initialNumToRender={12}
        windowSize={7}
        // Lets a keyboard scroll a list in which every to-do has been deleted.
        tabIndex={0}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

export default function HistoryScreen() {
  const room = useSelector(selectRoom);
  return room && <RoomHistory key={room.id} room={room} />;
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  about: { marginBottom: spacing.md },
});
