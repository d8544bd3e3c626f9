import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { scheduleLabel } from '../../../../../core/routines/routineWords.js';
import { selectRecord } from '../../../store/roomSelectors.js';
import { RepeatIcon } from '../../../ui/icons.js';
import SubjectLink from './SubjectLink.js';

export default function RoutineLink({ routineId }) {
  const navigation = useNavigation();
  const routine = useSelector((state) => selectRecord(state, 'routines', routineId));
  if (!routine) return null;
  return (
    <SubjectLink
      icon={RepeatIcon}
      title={routine.title}
      subtitle={scheduleLabel(routine)}
      onPress={() => navigation.navigate('Routine', { routineId })}
    />
  );
}
