import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectRoomState } from '../../store/roomSelectors.js';
import Button from '../../ui/Button.js';
import { HistoryIcon } from '../../ui/icons.js';
import SectionHeader from '../../ui/layout/SectionHeader.js';
import { spacing } from '../../ui/theme.js';
import WeekStrip from '../calendar/WeekStrip.js';
import NudgeCards from '../nudges/cards/NudgeCards.js';
import MemberRow from '../progress/home/MemberRow.js';
import TeamProgressCard from '../progress/home/TeamProgressCard.js';
import InviteSheet from '../rooms/InviteSheet.js';
import FirstStepsCard from './FirstStepsCard.js';
import GoalCard from './GoalCard.js';

// Someone who has begun ticking things off alone needs no introduction.
function selectIsNew(state) {
  const { people, todos } = selectRoomState(state);
  return people.length === 1 && todos.every((todo) => todo.status === 'open');
}

/** All of home that stands above the feed. */
export default function HomeSummary() {
  const navigation = useNavigation();
  const isNew = useSelector(selectIsNew);
  const hasTodos = useSelector((state) => selectRoomState(state).todos.length > 0);
  const [isInviting, setIsInviting] = useState(false);
  const handleInvite = useCallback(() => setIsInviting(true), []);

  return (
    <View style={styles.summary}>
      <GoalCard />
      <NudgeCards>
        {isNew && <FirstStepsCard hasTodos={hasTodos} onInvite={handleInvite} />}
        <MemberRow onInvite={handleInvite} />
        {(hasTodos || !isNew) && <TeamProgressCard />}
      </NudgeCards>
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

const styles = StyleSheet.create({
  summary: { gap: spacing.gap },
});
