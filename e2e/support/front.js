import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';

/**
 * A proxy in front of the server, for what Playwright's routes cannot reach: a service worker's own
 * requests. `front.answer(request, response)` may answer in the server's place, and then says true.
 */
export async function startFront(t, serverUrl) {
  const front = { answer: () => false };
  const proxy = createServer((request, response) => {
    if (front.answer(request, response)) return;
    const { url: path, method, headers } = request;
    const onward = forward(serverUrl, { path, method, headers }, (answer) => {
      response.writeHead(answer.statusCode, answer.headers).flushHeaders();
      answer.pipe(response);
    });
    onward.on('error', () => response.destroy());
    response.on('close', () => onward.destroy());
    request.pipe(onward);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  t.after(() => proxy.close().closeAllConnections());
  return Object.assign(front, { url: `http://127.0.0.1:${proxy.address().port}` });
}
