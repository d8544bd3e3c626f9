import { useSelector } from 'react-redux';
import { attentionLabel } from '../../../../core/progress/standingWords.js';
import { selectProgress } from '../../store/progressSelectors.js';
import Screen from '../../ui/Screen.js';
import CategoriesCard from './CategoriesCard.js';
import ForecastCard from './ForecastCard.js';
import LoadCard from './LoadCard.js';
import PeopleCard from './PeopleCard.js';
import Section from './Section.js';
import WrapUpButtons from './WrapUpButtons.js';

export default function TeamScreen() {
  const progress = useSelector(selectProgress);
  if (!progress) return null;
  const { period, team, members, categories } = progress;
  const ended = period.phase === 'ended';

  return (
    <Screen>
      <ForecastCard progress={progress} />
      {ended && <WrapUpButtons period={period} />}
      <Section title="People" detail={attentionLabel(members)}>
        <PeopleCard progress={progress} />
      </Section>
      {categories.length > 0 && (
        <Section title="Categories">
          <CategoriesCard categories={categories} />
        </Section>
      )}
      {team.open > 0 && (
        <Section title="Load" detail={`${team.open} open`}>
          <LoadCard progress={progress} />
        </Section>
      )}
      {!ended && team.total > 0 && <WrapUpButtons period={period} />}
    </Screen>
  );
}
