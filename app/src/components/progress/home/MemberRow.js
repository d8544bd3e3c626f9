import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { selectMembers } from '../../../store/roomSelectors.js';
import { selectUserId } from '../../../store/sessionSlice.js';
import AppText from '../../../ui/AppText.js';
import { UserPlusIcon } from '../../../ui/icons.js';
import { radius, sizes, spacing } from '../../../ui/theme.js';
import { themed, useTheme } from '../../../ui/useTheme.js';
import Touchable from '../../../ui/Touchable.js';
import NudgeSheet from '../../nudges/send/NudgeSheet.js';
import MemberChip, { RING_SIZE } from './MemberChip.js';

const PLACE_WIDTH = 70;

// A team that fits shows whole. A larger one ends on half a place, which shows that it scrolls.
function placeWidth(rowWidth, members) {
  const placesInView = Math.floor(rowWidth / PLACE_WIDTH);
  if (members < placesInView) return PLACE_WIDTH;
  if (members === placesInView) return rowWidth / members;
  return rowWidth / (Math.floor(rowWidth / PLACE_WIDTH - 0.5) + 0.5);
}

const selectMemberIds = (state) => selectMembers(state).map(({ id }) => id);

export default function MemberRow({ onInvite }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const memberIds = useSelector(selectMemberIds, shallowEqual);
  const myId = useSelector(selectUserId);
  const [nudgedId, setNudgedId] = useState(null);
  const { width } = useWindowDimensions();
  const rowWidth = Math.min(width, sizes.column) - 2 * (spacing.lg + spacing.xs);
  const minWidth = placeWidth(rowWidth, memberIds.length);
  const place = useMemo(() => [styles.place, { minWidth }], [styles, minWidth]);

  return (
    <View testID="member-row">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {memberIds.map((id) => (
          <MemberChip
            key={id}
            userId={id}
            onPress={onInvite}
            onNudge={id === myId ? undefined : setNudgedId}
            style={place}
          />
        ))}
        <Touchable label="Invite a teammate" onPress={onInvite} style={place}>
          <View style={styles.disc}>
            <UserPlusIcon size={22} color={colors.accent} />
          </View>
          <AppText variant="meta" tone="brand" bold>
            Invite
          </AppText>
        </Touchable>
      </ScrollView>
      {nudgedId && <NudgeSheet toId={nudgedId} onClose={() => setNudgedId(null)} />}
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    row: { paddingHorizontal: spacing.xs },
    place: { alignItems: 'center', paddingVertical: spacing.sm },
    disc: {
      width: RING_SIZE,
      height: RING_SIZE,
      marginBottom: spacing.xs,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      backgroundColor: colors.tint,
    },
  }),
);
