import { useSelector } from 'react-redux';
import { awayLabel, loadLabel, silenceLabel } from '../../../../core/progress/standingWords.js';
import { EVERYONE } from '../../../../core/schemas/todo.js';
import { factsLine } from '../../../../core/text.js';
import { selectProgress } from '../../store/progressSelectors.js';
import { selectUserId } from '../../store/sessionSlice.js';
import OptionSheet from '../../ui/overlays/OptionSheet.js';
import { UNASSIGNED_NAME } from '../shared/unassigned.js';
import AssigneeAvatar from './AssigneeAvatar.js';

const FOR_EVERYONE = {
  value: EVERYONE,
  title: 'Everyone',
  subtitle: 'Each member ticks their own',
};

/** `value` and the choice are a person's id, EVERYONE or null. Each person shows their load. */
export default function AssigneeSheet({ allowEveryone, ...sheetProps }) {
  const myId = useSelector(selectUserId);
  const progress = useSelector(selectProgress);
  if (!progress) return null;

  const people = [...progress.members]
    .sort((a, b) => (b.id === myId) - (a.id === myId))
    .map((member) => ({
      value: member.id,
      title: member.id === myId ? `${member.displayName} (you)` : member.displayName,
      subtitle: factsLine(
        `${loadLabel(member, progress)} open`,
        member.quiet && silenceLabel(member),
        member.away && awayLabel(member, progress.period.today),
      ),
    }));
  const options = [
    ...people,
    ...(allowEveryone ? [FOR_EVERYONE] : []),
    { value: null, title: UNASSIGNED_NAME },
  ].map((option) => ({ ...option, left: <AssigneeAvatar assigneeId={option.value} /> }));

  return <OptionSheet title="Who takes it?" options={options} {...sheetProps} />;
}
