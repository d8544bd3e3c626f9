// Enough to add a record again. Its memo, note and photos are left out: deleting erases those.
const OUTLINES = {
  'todo.update': ['title', 'categoryId', 'assigneeId', 'dueDate', 'size'],
  'event.update': ['title', 'date', 'allDay', 'startTime', 'endTime', 'timeZone'],
};

/** What a write remembers of its record, which may be gone by the time that it is refused. */
export function recordNotes(type, record) {
  const outline = record && OUTLINES[type]?.map((field) => [field, record[field]]);
  return {
    subject: record?.title ?? record?.name,
    outline: outline && Object.fromEntries(outline),
  };
}
