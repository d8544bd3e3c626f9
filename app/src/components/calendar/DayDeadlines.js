import { useSelector } from 'react-redux';
import { selectProgress } from '../../store/progressSelectors.js';
import Card from '../../ui/layout/Card.js';
import DeadlineRow from '../shared/DeadlineRow.js';

export default function DayDeadlines({ date }) {
  const deadlines = useSelector(selectProgress)?.deadlines ?? [];
  return (
    <Card flush>
      {deadlines
        .filter(({ dueDate }) => dueDate === date)
        .map((deadline, index) => (
          <DeadlineRow key={deadline.id} deadline={deadline} divider={index > 0} />
        ))}
    </Card>
  );
}
