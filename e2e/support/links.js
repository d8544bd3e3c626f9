import { startScriptedModel } from '../../server/areas/ai/testing/scriptedModel.js';
import { startMockSite } from '../../server/areas/links/testing/mockSite.js';
import { createRoom } from '../../server/testing/people.js';
import { startProduct } from './product.js';

/** The product with a scripted model, a site on loopback to link to, and Ana in a room. */
export async function startWithLinks(t, pages) {
  const [site, model] = [await startMockSite(pages), await startScriptedModel()];
  t.after(() => Promise.all([site.close(), model.close()]));
  const product = await startProduct(t, { AI_URL: model.url, LINK_PREVIEW_ALLOW: '127.0.0.1' });
  const ana = await product.signUp('Ana');
  const room = await createRoom([ana]);
  const [folder] = await ana.get(`/rooms/${room.id}/folders`);
  return { product, site, model, ana, room, folder };
}

export const linkCard = (page, text) => page.getByRole('article').filter({ hasText: text });
