import Card from '../../../ui/layout/Card.js';
import { UNASSIGNED } from '../../shared/unassigned.js';
import PersonRow from './PersonRow.js';

/** In joining order, which never changes: this is not a leaderboard. */
export default function PeopleCard({ progress, limit }) {
  const { members, leavers, unassigned, period, usesSizes } = progress;
  const lines = [...members, ...leavers, ...(unassigned.total > 0 ? [unassigned] : [])];
  const mostHours = usesSizes ? Math.max(...lines.map(({ hours }) => hours)) : null;
  return (
    <Card flush>
      {lines.slice(0, limit).map((line, index) => (
        <PersonRow
          key={line.id ?? UNASSIGNED}
          line={line}
          mostHours={mostHours}
          today={period.today}
          divider={index > 0}
        />
      ))}
    </Card>
  );
}
