import { useState } from 'react';

/** A record, or its last version once it has been deleted. */
export function useLastSeen(record) {
  const [last, setLast] = useState(record);
  if (record && record !== last) setLast(record);
  return record ?? last;
}
