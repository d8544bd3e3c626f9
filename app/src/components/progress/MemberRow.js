import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectProgress } from '../../store/progressSelectors.js';
import { selectUserId } from '../../store/sessionSlice.js';
import AppText from '../../ui/AppText.js';
import Card from '../../ui/Card.js';
import { UserPlusIcon } from '../../ui/icons.js';
import { colors, radius, spacing } from '../../ui/theme.js';
import Touchable from '../../ui/Touchable.js';
import NudgeSheet from '../nudges/NudgeSheet.js';
import MemberChip, { RING_SIZE } from './MemberChip.js';

const PLACE_WIDTH = 70;

// A row that overflows ends on half a place, which shows that it scrolls.
function placeWidth(rowWidth, places) {
  if (rowWidth < 2 * PLACE_WIDTH || places * PLACE_WIDTH <= rowWidth) return PLACE_WIDTH;
  return rowWidth / (Math.floor(rowWidth / PLACE_WIDTH - 0.5) + 0.5);
}

export default function MemberRow({ onInvite }) {
  const progress = useSelector(selectProgress);
  const myId = useSelector(selectUserId);
  const [nudgedId, setNudgedId] = useState(null);
  const [rowWidth, setRowWidth] = useState(0);
  if (!progress) return null;
  const place = [styles.place, { minWidth: placeWidth(rowWidth, progress.members.length + 1) }];

  return (
    <Card flush testID="member-row">
      <ScrollView
        horizontal
        onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {progress.members.map((member) => (
          <MemberChip
            key={member.id}
            member={member}
            today={progress.period.today}
            onPress={() => onInvite()}
            onNudge={member.id === myId ? undefined : () => setNudgedId(member.id)}
            style={place}
          />
        ))}
        <Touchable label="Invite a teammate" onPress={() => onInvite()} style={place}>
          <View style={styles.disc}>
            <UserPlusIcon size={22} color={colors.brandDark} />
          </View>
          <AppText variant="meta" tone="brand" bold>
            Invite
          </AppText>
        </Touchable>
      </ScrollView>
      {nudgedId && <NudgeSheet toId={nudgedId} onClose={() => setNudgedId(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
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
});
