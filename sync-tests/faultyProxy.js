import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

/**
 * An unreliable network on loopback. For each request, `proxy.faultFor(request)` may return
 * { status, body, type, delayMs, dropRequest, dropReply, holdReply, repeat }.
 */
export async function startFaultyProxy(targetUrl) {
  const proxy = { faultFor: () => null };

  function pass({ method, url, headers }, body) {
    return new Promise((resolve, reject) => {
      forward(targetUrl + url, { method, headers, agent: false }, resolve)
        .on('error', reject)
        .end(body);
    });
  }

  async function handle(request, response) {
    const fault = proxy.faultFor(request) || {};
    const body = await buffer(request);
    if (fault.delayMs) await sleep(fault.delayMs);
    if (fault.dropRequest) return response.destroy();
    if (fault.status) {
      return response
        .writeHead(fault.status, { 'content-type': fault.type ?? 'text/html' })
        .end(fault.body);
    }
    if (fault.repeat) (await pass(request, body)).destroy();
    const answer = await pass(request, body);
    await fault.holdReply?.();
    if (fault.dropReply || response.destroyed)
      return [answer, response].forEach((end) => end.destroy());
    response.once('close', () => answer.destroy());
    answer.once('error', () => response.destroy());
    answer.pipe(response.writeHead(answer.statusCode, answer.headers));
  }

  const server = createServer((request, response) =>
    handle(request, response).catch(() => response.destroy()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(proxy, {
    url: `http://127.0.0.1:${server.address().port}`,
    dropConnections: () => server.closeAllConnections(),
    close: () => server.close().closeAllConnections(),
  });
}
