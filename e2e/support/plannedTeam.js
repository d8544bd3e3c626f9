import { createRoom } from '../../server/testing/people.js';
import { seeText } from './page.js';
import { startProduct } from './product.js';

export const PERIOD = { startDate: '2027-03-01', endDate: '2027-04-11' };
const HALFWAY = '2027-03-22T12:00Z';

/** Ana and Ben in a six-week room that was planned on its first day. It is now halfway. */
export async function startPlannedTeam(t, period = PERIOD) {
  const product = await startProduct(t);
  product.clock.set(`${period.startDate}T09:00Z`);
  const [ana, ben] = [await product.signUp('Ana'), await product.signUp('Ben')];
  const room = await createRoom([ana, ben], period);
  let count = 0;

  return {
    ana,
    ben,
    room,
    clock: product.clock,
    async join(name) {
      const person = await product.signUp(name);
      await person.post('/rooms/join', { code: room.inviteCode });
      return person;
    },
    add(howMany, fields) {
      const todos = Array.from({ length: howMany }, () => ({
        title: `Task ${++count}`,
        ...fields,
      }));
      return ana.post(`/rooms/${room.id}/todos/batch`, { todos });
    },
    async openHome(person, { now = HALFWAY, ...options } = {}) {
      product.clock.set(now);
      const page = await product.open(person, { now, ...options });
      await seeText(page, 'Team progress');
      return page;
    },
  };
}

export const buttonLike = (scope, name) =>
  scope.getByRole('button', { name }).filter({ visible: true }).first();
export const lineOf = (page, person) => page.getByTestId(`person-${person?.id ?? 'unassigned'}`);
export const openTeamView = (page) => buttonLike(page, /^Team progress/).click();
