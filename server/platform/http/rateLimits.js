import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Refusal } from '../../../core/refusal.js';
import { plural } from '../../../core/text.js';

function tooOften(reply, { msBeforeNext }) {
  reply.header('retry-after', Math.ceil(msBeforeNext / 1000));
  const wait = plural(Math.ceil(msBeforeNext / 60_000), 'minute');
  return new Refusal(429, 'too_often', `Too many tries. Try again in ${wait}.`);
}

/**
 * Each server counts for itself. An allowance is { routes?, key, counts?, max, minutes }:
 * - `key(request)` says who pays; nobody means that the allowance does not apply.
 * - With `counts`, only answers of that status are charged, so getting it right is never slowed.
 */
export function limitRates(app, allowances) {
  const limits = allowances.map((limit) => ({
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
