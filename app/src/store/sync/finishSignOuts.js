import { selectWakings } from '../deviceSlice.js';
import { endSession } from '../sessionActions.js';
import { selectToken } from '../sessionSlice.js';
import { runWhile } from './watch.js';

const selectOccasion = (state) => `${selectToken(state)} ${selectWakings(state)}`;

/** Ends the sessions that were left offline, as soon as the server can be told. */
export function finishSignOuts({ store, services, pacer, signal }) {
  const { savedSession, reportError } = services;

  async function tellServer(stop) {
    for (const token of await savedSession.loadUnended()) {
      for (let attempt = 0; !(await store.dispatch(endSession(token))); attempt += 1) {
        await pacer.pause(attempt, stop);
        if (stop.aborted) return;
      }
      const unended = await savedSession.loadUnended();
      await savedSession.saveUnended(unended.filter((other) => other !== token));
    }
  }

  runWhile(store, selectOccasion, signal, (_, stop) => tellServer(stop).catch(reportError));
}
