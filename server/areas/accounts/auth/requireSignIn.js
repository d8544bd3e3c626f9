import { DAY_MS } from '../../../../core/dates.js';
import { Refusal } from '../../../../core/refusal.js';
import { findSession, markSessionUsed } from './sessions.js';

export const notSignedIn = () => new Refusal(401, 'not_signed_in', 'Sign in to continue.');

/** Every route needs a session, unless its config says `public: true`. */
export function requireSignIn(app) {
  app.decorateRequest('user', null);
  app.decorateRequest('sessionId', null);
  // By this the platform takes callers in turn, knowing nothing else of them.
  app.decorateRequest('callerId', null);

  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.public) return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token && (await findSession(app.database.db, token));
    if (!session) throw notSignedIn();
    request.user = { id: session.userId };
    request.sessionId = session.id;
    request.callerId = session.userId;
    if (Date.parse(app.now()) - Date.parse(session.lastUsedAt) > DAY_MS) {
      // Reading must go on working on a full disk.
      await app.database.transact((tx) => markSessionUsed(tx, session.id)).catch(() => {});
    }
  });
}
