import Screen from '../../ui/Screen.js';
import WeekStrip from '../calendar/WeekStrip.js';
import NudgeCards from '../nudges/NudgeCards.js';
import MemberRow from '../progress/MemberRow.js';
import TeamProgressCard from '../progress/TeamProgressCard.js';

export default function HomeScreen() {
  return (
    <Screen edges={[]}>
      <MemberRow onInvite={() => {}} />
      <NudgeCards />
      <TeamProgressCard />
      <WeekStrip />
    </Screen>
  );
}
