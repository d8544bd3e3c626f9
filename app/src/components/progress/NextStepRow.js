import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { dueLabel } from '../../../../core/dateLabels.js';
import { selectNextStep } from '../../store/progressSelectors.js';
import { selectName } from '../../store/roomSelectors.js';
import { HandHelpingIcon, UserCheckIcon, ListPlusIcon, TargetIcon } from '../../ui/icons.js';
import ListRow from '../../ui/ListRow.js';

const STEP_LOOKS = {
  mine: { icon: TargetIcon, why: () => 'Next for you' },
  help: { icon: HandHelpingIcon, why: (name) => `${name} asked for help` },
  take: { icon: UserCheckIcon, why: () => 'Nobody has this yet' },
};

export default function NextStepRow({ progress: { period, team } }) {
  const navigation = useNavigation();
  const step = useSelector(selectNextStep);
  const assigneeName = useSelector((state) => selectName(state, step?.todo.assigneeId));

  if (team.total === 0) {
    const openTodos = () => navigation.navigate('Room', { screen: 'Todos' }, { pop: true });
    return (
      <ListRow divider chevron icon={ListPlusIcon} title="Plan the work" onPress={openTodos} />
    );
  }
  if (!step) return null;

  const { id, title, dueDate } = step.todo;
  const { icon, why } = STEP_LOOKS[step.kind];
  return (
    <ListRow
      divider
      chevron
      icon={icon}
      title={title}
      subtitle={why(assigneeName) + (dueDate ? ` · ${dueLabel(dueDate, period.today)}` : '')}
      onPress={() => navigation.navigate('TodoDetail', { todoId: id })}
    />
  );
}
