const byAddress = (request) => request.ip;
const byUser = (request) => request.user?.id;
const forSignIn = (key) => (request) => !request.body?.create && key(request);

const SIGN_IN = ['POST /auth/email'];
const CALENDAR = ['GET /calendars/:secret/goalrooms.ics'];
const INVITES = ['GET /invites/:code', 'POST /rooms/join', 'GET /join/:code', 'GET /join/:code/'];
const REPORTS = ['', '.csv', '.json'].map((ending) => `GET /rooms/:roomId/report${ending}`);

/** How often each thing may be asked for. `limitRates` explains the fields. */
export const ALLOWANCES = [
  { key: byUser, max: 1500, minutes: 1 },
  { key: (request) => !request.user && request.ip, max: 10_000, minutes: 1 },
  { routes: SIGN_IN, key: (request) => request.body.create && request.ip, max: 600, minutes: 10 },
  {
    routes: SIGN_IN,
    key: forSignIn(({ ip, body }) => `${ip} ${body.email}`),
    counts: 401,
    max: 10,
    minutes: 15,
  },
  { routes: SIGN_IN, key: forSignIn(({ body }) => body.email), counts: 401, max: 100, minutes: 60 },
  {
    routes: [...SIGN_IN, 'POST /auth/apple'],
    key: forSignIn(byAddress),
    counts: 401,
    max: 300,
    minutes: 10,
  },
  { routes: ['POST /me/password'], key: byUser, counts: 400, max: 10, minutes: 15 },
  { routes: ['POST /me/password'], key: byUser, max: 30, minutes: 15 },
  { routes: INVITES, key: byUser, counts: 404, max: 20, minutes: 10 },
  { routes: INVITES, key: byAddress, counts: 404, max: 300, minutes: 10 },
  { routes: ['POST /ai/todos', 'POST /ai/brief'], key: byUser, max: 60, minutes: 10 },
  { routes: ['POST /ai/link-summary', 'POST /links/preview'], key: byUser, max: 60, minutes: 1 },
  { routes: REPORTS, key: byUser, max: 60, minutes: 1 },
  { routes: ['POST /media'], key: byUser, max: 300, minutes: 10 },
  { routes: ['POST /me/calendar'], key: byUser, max: 20, minutes: 10 },
  { routes: CALENDAR, key: (request) => request.params.secret, max: 120, minutes: 10 },
  { routes: ['POST /inquiries'], key: byUser, max: 20, minutes: 10 },
];
