import Card from '../../../ui/layout/Card.js';
import Section from '../../../ui/layout/Section.js';
import ShortList from '../../../ui/layout/ShortList.js';
import WorkRow from './WorkRow.js';

const FIRST_PAGE = 10;

export default function WorkList({ title, todos, urgent, today, onMore }) {
  if (todos.length === 0) return null;

  return (
    <Section title={title} detail={String(todos.length)}>
      <Card flush urgent={urgent}>
        <ShortList items={todos} first={FIRST_PAGE}>
          {(todo, index) => (
            <WorkRow key={todo.id} todo={todo} today={today} divider={index > 0} onMore={onMore} />
          )}
        </ShortList>
      </Card>
    </Section>
  );
}
