import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Refusal } from '../../../core/refusal.js';
import { plural } from '../../../core/text.js';

const byAddress = (request) => request.ip;
const byUser = (request) => request.user?.id;
const forSignIn = (key) => (request) => !request.body?.create && key(request);

const SIGN_IN = ['POST /auth/email'];
const INVITES = ['GET /invites/:code', 'POST /rooms/join', 'GET /join/:code', 'GET /join/:code/'];

// `key` says whose allowance is spent; none means that the limit does not apply.
// With `counts`, only answers of that status are charged, so getting it right is never slowed.
const LIMITS = [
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
  { routes: INVITES, key: byUser, counts: 404, max: 20, minutes: 10 },
  { routes: INVITES, key: byAddress, counts: 404, max: 300, minutes: 10 },
  { routes: ['POST /ai/todos'], key: byUser, max: 60, minutes: 10 },
  { routes: ['POST /ai/link-summary', 'POST /links/preview'], key: byUser, max: 60, minutes: 1 },
  { routes: ['POST /media'], key: byUser, max: 300, minutes: 10 },
  { routes: ['POST /inquiries'], key: byUser, max: 20, minutes: 10 },
];

function tooOften(reply, { msBeforeNext }) {
  reply.header('retry-after', Math.ceil(msBeforeNext / 1000));
  const wait = plural(Math.ceil(msBeforeNext / 60_000), 'minute');
  return new Refusal(429, 'too_often', `Too many tries. Try again in ${wait}.`);
}

/** Each server counts for itself. */
export function limitRates(app) {
  const limits = LIMITS.map((limit) => ({
    ...limit,
    limiter: new RateLimiterMemory({ points: limit.max, duration: limit.minutes * 60 }),
  }));

  // Charged first and refunded after, so that simultaneous guesses cannot outrun the count.
  async function charge({ limiter, key, counts }, request, reply) {
    const payer = key(request);
    if (!payer) return;
    if (counts) {
      reply.raw.once('finish', () => reply.statusCode === counts || limiter.reward(payer));
    }
    await limiter.consume(payer).catch((state) => Promise.reject(tooOften(reply, state)));
  }

  const general = limits.filter(({ routes }) => !routes);
  app.addHook('onRequest', async (request, reply) => {
    for (const limit of general) await charge(limit, request, reply);
  });

  app.addHook('preHandler', async (request, reply) => {
    const route = `${request.method === 'HEAD' ? 'GET' : request.method} ${request.routeOptions.url}`;
    for (const limit of limits) {
      if (limit.routes?.includes(route)) await charge(limit, request, reply);
    }
  });
}
