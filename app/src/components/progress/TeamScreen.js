import { useDeferredValue } from 'react';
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

const PEOPLE_IN_FIRST_FRAME = 5;

export default function TeamScreen() {
  const progress = useSelector(selectProgress);
  // The first frame holds only what a phone can show without scrolling.
  const whole = useDeferredValue(true, false);
  if (!progress) return null;
  const { period, team, members, categories } = progress;
  const ended = period.phase === 'ended';

  return (
    <Screen>
      <ForecastCard progress={progress} />
      {ended && <WrapUpButtons period={period} />}
      <Section title="People" detail={attentionLabel(members)}>
        <PeopleCard progress={progress} limit={whole ? Infinity : PEOPLE_IN_FIRST_FRAME} />
      </Section>
      {whole && categories.length > 0 && (
        <Section title="Categories">
          <CategoriesCard categories={categories} />
        </Section>
      )}
      {whole && team.open > 0 && (
        <Section title="Load" detail={`${team.open} open`}>
          <LoadCard progress={progress} />
        </Section>
      )}
      {whole && !ended && team.total > 0 && <WrapUpButtons period={period} />}
    </Screen>
  );
}
