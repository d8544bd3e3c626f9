import { useState } from 'react';
import { CalendarPlusIcon } from '../../ui/icons.js';
import ListRow from '../../ui/layout/ListRow.js';
import MyCalendarSheet from './MyCalendarSheet.js';

export default function MyCalendarRow() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={CalendarPlusIcon}
        title="My calendar"
        subtitle="See your dates in any calendar app"
        divider
        chevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MyCalendarSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
