import { addDays } from '../../../core/dates.js';
import { whoDid } from '../../../core/routines/log.js';

/**
 * A routine's day has one entry, made by its first tick. Readers take its people from the room, so
 * it stays true when others tick or untick.
 */
export async function entriesForTick(db, state, routine, date) {
  if (whoDid(state, routine.id, date).length > 0) return [];

  const entry = { type: 'routine_day', targetId: routine.id, date };
  const earlier = await db
    .selectFrom('activities')
    .select('id')
    .where('roomId', '=', routine.roomId)
    .where('createdAt', '>=', addDays(date, -1))
    .where((eb) => eb.and(entry))
    .executeTakeFirst();
  return earlier ? [] : [{ ...entry, text: `did “${routine.title}”` }];
}
