import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { dueLabel } from '../../../../../core/dateLabels.js';
import { isWorthSplitting } from '../../../../../core/progress/splitEvenly.js';
import { selectDueDay } from '../../../store/progressSelectors.js';
import { selectName } from '../../../store/roomSelectors.js';
import { HandHelpingIcon, ListPlusIcon, ScaleIcon, UserCheckIcon } from '../../../ui/icons.js';
import ListRow from '../../../ui/layout/ListRow.js';
import SplitSheet from '../team/SplitSheet.js';
import { useOpenTodos } from '../../shared/useOpenTodos.js';

const STEP_LOOKS = {
  help: { icon: HandHelpingIcon, why: (name) => `${name} asked for help` },
  take: { icon: UserCheckIcon, why: () => 'Nobody has this yet' },
};

function ShareOutRow({ count }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        divider
        chevron
        icon={ScaleIcon}
        title={`Share out ${count} to-dos`}
        subtitle="Nobody has them yet"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SplitSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** `step` comes from nextStep. */
export default function NextStepRow({ progress, step }) {
  const navigation = useNavigation();
  const openTodos = useOpenTodos();
  const assigneeName = useSelector((state) => selectName(state, step?.todo.assigneeId));
  const dueDay = useSelector((state) => step && selectDueDay(state, step.todo));
  const { period, team, unassigned } = progress;

  if (team.total === 0) {
    return (
      <ListRow divider chevron icon={ListPlusIcon} title="Plan the work" onPress={openTodos} />
    );
  }
  // My own next to-do is in Today.
  if (!step || step.kind === 'mine') return null;
  if (step.kind === 'take' && isWorthSplitting(progress))
    return <ShareOutRow count={unassigned.open} />;

  const { id, title } = step.todo;
  const { icon, why } = STEP_LOOKS[step.kind];
  return (
    <ListRow
      divider
      chevron
      icon={icon}
      title={title}
      subtitle={why(assigneeName) + (dueDay ? ` · ${dueLabel(dueDay, period.today)}` : '')}
      onPress={() => navigation.navigate('TodoDetail', { todoId: id })}
    />
  );
}
