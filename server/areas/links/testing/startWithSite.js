import { waitUntil } from '../../ai/testing/waitUntil.js';
import { startScriptedModel } from '../../ai/testing/scriptedModel.js';
import { createRoom } from '../../../testing/people.js';
import { startTestServer } from '../../../testing/startTestServer.js';
import { startMockSite } from './mockSite.js';

/** A real server with a room, a scripted model, and a site that previews are allowed to fetch. */
export async function startWithSite(t, { pages, script, environment, linkLimits } = {}) {
  const site = await startMockSite(pages);
  const model = await startScriptedModel(script);
  const variables = { AI_URL: model.url, LINK_PREVIEW_ALLOW: '127.0.0.1', ...environment };
  const server = await startTestServer(variables, { linkLimits });
  t.after(() => server.close().then(model.close).then(site.close));
  const ana = await server.signUp('Ana');
  const room = await createRoom([ana]);
  const [folder] = await ana.get(`/rooms/${room.id}/folders`);
  const path = `/rooms/${room.id}/resources`;

  async function linkWhen({ id }, holds) {
    let link;
    await waitUntil(async () => holds((link = (await ana.get(path)).find((l) => l.id === id))));
    return link;
  }

  return {
    ...{ site, model, server, variables, ana, room, folder, path, linkWhen },
    save: (page, person = ana) => person.post(path, { folderId: folder.id, url: site.url + page }),
    preview: (page) => ana.post('/links/preview', { url: site.url + page }),
    settled: (link) => linkWhen(link, ({ aiState }) => aiState !== 'pending'),
  };
}
