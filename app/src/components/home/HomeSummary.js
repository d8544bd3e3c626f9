import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SectionHeader from '../../ui/SectionHeader.js';
import { spacing } from '../../ui/theme.js';
import WeekStrip from '../calendar/WeekStrip.js';
import NudgeCards from '../nudges/NudgeCards.js';
import MemberRow from '../progress/MemberRow.js';
import TeamProgressCard from '../progress/TeamProgressCard.js';
import InviteSheet from '../rooms/InviteSheet.js';
import FirstStepsCard from './FirstStepsCard.js';
import GoalCard from './GoalCard.js';

/** All of home that stands above the feed. */
export default function HomeSummary() {
  const [isInviting, setIsInviting] = useState(false);
  const handleInvite = () => setIsInviting(true);

  return (
    <View style={styles.summary}>
      <GoalCard />
      <FirstStepsCard onInvite={handleInvite} />
      <MemberRow onInvite={handleInvite} />
      <NudgeCards />
      <TeamProgressCard />
      <WeekStrip />
      <SectionHeader title="Activity" />
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.gap },
});
