import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { factsOfTeam } from '../../../../core/routines/routineWords.js';
import { selectRoom } from '../../store/roomSelectors.js';
import ProgressBar from '../../ui/feedback/ProgressBar.js';
import Card from '../../ui/layout/Card.js';
import ListRow from '../../ui/layout/ListRow.js';
import Section from '../../ui/layout/Section.js';
import { useOpenRoutine } from './useOpenRoutine.js';

export default function TeamRoutines({ progress: { routines, period } }) {
  const room = useSelector(selectRoom);
  const openRoutine = useOpenRoutine();
  if (routines.length === 0) return null;

  return (
    <Section title="Routines">
      <Card flush>
        {routines.map((figures, index) => (
          <ListRow
            key={figures.id}
            chevron
            divider={index > 0}
            title={figures.routine.title}
            subtitle={factsOfTeam(figures, room, period.today)}
            onPress={() => openRoutine(figures.routine)}
          >
            <ProgressBar percent={figures.percent} style={styles.bar} />
          </ListRow>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: 6 },
});
