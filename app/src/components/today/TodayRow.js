import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { factsLine } from '../../../../core/text.js';
import { roomOpened } from '../../store/roomsSlice.js';
import AppText from '../../ui/AppText.js';
import { useIsCramped } from '../../ui/layout/useIsCramped.js';
import { spacing } from '../../ui/theme.js';
import Touchable from '../../ui/Touchable.js';
import { themed } from '../../ui/useTheme.js';
import PhotoThumbnail from '../photos/PhotoThumbnail.js';

/**
 * One thing of the day: a `box` to tick, the `record`'s title over its `facts`, and an `action`.
 * `place` is the arguments of navigate for its screen, which opens in its own room.
 */
export default function TodayRow({
  record: { roomId, title },
  facts,
  tone = 'muted',
  isDone,
  roomName,
  photoKey,
  place,
  box,
  action,
}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isCramped = useIsCramped();

  function handleOpen() {
    dispatch(roomOpened(roomId));
    navigation.navigate(...place);
  }

  return (
    <View testID="today-row" style={styles.row}>
      {box}
      <Touchable onPress={handleOpen} style={styles.main}>
        <View style={styles.words}>
          <AppText tone={isDone ? 'muted' : 'default'} numberOfLines={isCramped ? 4 : 2}>
            {title}
          </AppText>
          {/* Work keeps to one line where that says enough, so that a tick never moves the rows below. */}
          <AppText variant="meta" tone="muted" numberOfLines={action && !isCramped ? 1 : undefined}>
            <AppText variant="meta" tone={tone}>
              {factsLine(...facts)}
            </AppText>
            {roomName ? ` · ${roomName}` : null}
          </AppText>
        </View>
        <PhotoThumbnail photoKey={photoKey} size={36} />
      </Touchable>
      {action}
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
    },
    main: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: 6,
      paddingHorizontal: 2,
    },
    words: { flex: 1 },
  }),
);
