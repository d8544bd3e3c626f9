import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectRoomState } from '../../store/roomSelectors.js';
import Button from '../../ui/Button.js';
import { HistoryIcon } from '../../ui/icons.js';
import Card from '../../ui/layout/Card.js';
import SectionHeader from '../../ui/layout/SectionHeader.js';
import { spacing } from '../../ui/theme.js';
import WeekStrip from '../calendar/WeekStrip.js';
import PermissionCard from '../notifications/PermissionCard.js';
import NudgeCards from '../nudges/cards/NudgeCards.js';
import MemberRow from '../progress/home/MemberRow.js';
import OutlookCard from '../progress/home/OutlookCard.js';
import TeamStanding from '../progress/home/TeamStanding.js';
import InviteSheet from '../rooms/InviteSheet.js';
import OtherRoomsRow from '../today/OtherRoomsRow.js';
import TodayCard from '../today/TodayCard.js';
import FirstStepsCard from './FirstStepsCard.js';
import GoalHeading from './GoalHeading.js';
import NudgeAnchor from './NudgeAnchor.js';

// Someone who has begun ticking things off alone needs no introduction.
function selectIsNew(state) {
  const { people, todos } = selectRoomState(state);
  return people.length === 1 && todos.every((todo) => todo.status === 'open');
}

function selectHasPlan(state) {
  const { todos, routines } = selectRoomState(state);
  return todos.length + routines.length > 0;
}

/** All of home that stands above the feed. */
function HomeSummary({ onLayout, onScrollTo }) {
  const summary = useRef(null);
  const navigation = useNavigation();
  const isNew = useSelector(selectIsNew);
  const hasPlan = useSelector(selectHasPlan);
  const hasBegun = hasPlan || !isNew;
  const [isInviting, setIsInviting] = useState(false);
  const handleInvite = useCallback(() => setIsInviting(true), []);
  const firstSteps = <FirstStepsCard hasPlan={hasPlan} onInvite={handleInvite} />;

  return (
    <View ref={summary} style={styles.summary} onLayout={onLayout}>
      <GoalHeading />
      <Card flush>
        <MemberRow onInvite={handleInvite} />
        {hasBegun && <TeamStanding />}
      </Card>
      {!hasBegun && firstSteps}
      <TodayCard>
        <OtherRoomsRow />
      </TodayCard>
      <NudgeAnchor within={summary} onScrollTo={onScrollTo} />
      {hasBegun && isNew ? firstSteps : <NudgeCards />}
      {hasBegun && isNew && <PermissionCard />}
      {hasBegun && <OutlookCard />}
      <WeekStrip />
      <SectionHeader
        title="Activity"
        right={
          <Button
            small
            variant="plain"
            icon={HistoryIcon}
            title="History"
            onPress={() => navigation.navigate('History')}
          />
        }
      />
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </View>
  );
}

export default memo(HomeSummary);

const styles = StyleSheet.create({
  summary: { gap: spacing.gap },
});
