import Card from '../../../ui/layout/Card.js';
import PersonRow from './PersonRow.js';

/** In joining order, which never changes: this is not a leaderboard. */
export default function PeopleCard({ progress: { members, unassigned, period }, limit }) {
  return (
    <Card flush>
      {members.slice(0, limit).map((member, index) => (
        <PersonRow key={member.id} line={member} today={period.today} divider={index > 0} />
      ))}
      {members.length < limit && unassigned.total > 0 && (
        <PersonRow line={unassigned} today={period.today} divider />
      )}
    </Card>
  );
}
