import { useState } from 'react';
import Button from '../../ui/Button.js';
import Card from '../../ui/Card.js';
import Section from './Section.js';
import WorkRow from './WorkRow.js';

const FIRST_PAGE = 10;
const NEXT_PAGE = 50;

export default function WorkList({ title, todos, urgent, today, onMore }) {
  const [shown, setShown] = useState(FIRST_PAGE);
  if (todos.length === 0) return null;
  const hidden = todos.length - shown;

  return (
    <Section title={title} detail={String(todos.length)}>
      <Card flush urgent={urgent}>
        {todos.slice(0, shown).map((todo, index) => (
          <WorkRow key={todo.id} todo={todo} today={today} divider={index > 0} onMore={onMore} />
        ))}
        {hidden > 0 && (
          <Button
            small
            variant="plain"
            title={`Show ${Math.min(hidden, NEXT_PAGE)} more`}
            onPress={() => setShown(shown + NEXT_PAGE)}
          />
        )}
      </Card>
    </Section>
  );
}
