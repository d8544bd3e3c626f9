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

export default function MemberRow({ onInvite }) {
  const progress = useSelector(selectProgress);
  const myId = useSelector(selectUserId);
  const [nudgedId, setNudgedId] = useState(null);
  if (!progress) return null;

  return (
    <Card flush testID="member-row">
      <ScrollView
        horizontal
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
            style={styles.place}
          />
        ))}
        <Touchable label="Invite a teammate" onPress={() => onInvite()} style={styles.place}>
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
  place: { minWidth: 70, alignItems: 'center', paddingVertical: spacing.sm },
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
