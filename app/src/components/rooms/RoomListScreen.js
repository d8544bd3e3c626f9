import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline, selectIsVisible } from '../../store/deviceSlice.js';
import { refreshRoomList } from '../../store/sync/catchUp.js';
import { selectRoomsLoaded } from '../../store/roomSelectors.js';
import { roomOpened } from '../../store/roomsSlice.js';
import Button from '../../ui/Button.js';
import EmptyState from '../../ui/feedback/EmptyState.js';
import { CloudOffIcon, FlagIcon } from '../../ui/icons.js';
import Row from '../../ui/layout/Row.js';
import Screen from '../../ui/layout/Screen.js';
import { spacing } from '../../ui/theme.js';
import TodayCard from '../today/TodayCard.js';
import { selectListedRooms } from '../shared/listedRooms.js';
import RoomCard from './RoomCard.js';
import RoomsLoading from './RoomsLoading.js';

// Only the open room has a stream, so the list asks again while it is in view.
const REFRESH_MS = 10_000;
const TODAY = <TodayCard everywhere />;

function NoRooms() {
  const isLoaded = useSelector(selectRoomsLoaded);
  const isOnline = useSelector(selectIsOnline);
  if (isLoaded) {
    return (
      <EmptyState
        icon={FlagIcon}
        title="No rooms yet — create one or enter a code."
        text="A room holds your team’s goal, its end date and who does what."
      />
    );
  }
  if (isOnline) return <RoomsLoading />;
  return (
    <EmptyState
      icon={CloudOffIcon}
      title="Your rooms are not on this device yet"
      text="They will appear when you are back online."
    />
  );
}

export default function RoomListScreen({ navigation }) {
  const dispatch = useDispatch();
  const rooms = useSelector(selectListedRooms);
  const isVisible = useSelector(selectIsVisible);

  useFocusEffect(
    useCallback(() => {
      if (!isVisible) return;
      // A failure shows as "Offline", and the next round tries again.
      const refresh = () => dispatch(refreshRoomList()).catch(() => {});
      refresh();
      const timer = setInterval(refresh, REFRESH_MS);
      return () => clearInterval(timer);
    }, [dispatch, isVisible]),
  );

  function handleOpen(roomId) {
    dispatch(roomOpened(roomId));
    navigation.navigate('Room');
  }

  const footer = (
    <Row wrap gap={spacing.gap}>
      <Button
        title="Join by code"
        variant="secondary"
        style={styles.action}
        onPress={() => navigation.navigate('Join')}
      />
      <Button
        title="Create room"
        style={styles.action}
        onPress={() => navigation.navigate('CreateRoom')}
      />
    </Row>
  );
  return (
    <Screen scroll={false} footer={footer}>
      <FlatList
        data={rooms}
        renderItem={({ item }) => <RoomCard room={item} onPress={() => handleOpen(item.id)} />}
        ListHeaderComponent={rooms.length > 0 ? TODAY : null}
        initialNumToRender={3}
        maxToRenderPerBatch={4}
        windowSize={5}
        ListEmptyComponent={NoRooms}
        contentContainerStyle={[styles.list, rooms.length === 0 && styles.empty]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.gap, padding: spacing.lg },
  empty: { flexGrow: 1, justifyContent: 'center' },
  action: { flexGrow: 1 },
});
