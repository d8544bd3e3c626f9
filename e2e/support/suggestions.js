import { startScriptedModel } from '../../server/areas/ai/testing/scriptedModel.js';
import { startProduct } from './product.js';
import { button, checkbox, field } from './steps.js';

export const suggestion = (page, title) => checkbox(page, new RegExp(`^${title}`));

export async function startModel(t, script) {
  const model = await startScriptedModel(script);
  t.after(model.close);
  return model;
}

/** The filled-in Create room form; `create` sends it and gives the stored room and its to-dos. */
export async function startNewRoom(t, model, goal = 'Present our river study') {
  const product = await startProduct(t, model && { AI_URL: model.url });
  const ana = await product.signUp('Ana');
  const page = await product.open(ana);
  await button(page, /^Create/).click();
  await field(page, 'Room name').fill('Biology');
  await field(page, 'Goal').fill(goal);
  await button(page, '4 weeks').click();

  async function create() {
    const saved = page.waitForResponse(
      (answer) => answer.url().endsWith('/rooms') && answer.request().method() === 'POST',
    );
    await button(page, 'Create room').click();
    await saved;
    const [room] = await ana.get('/rooms');
    return { room, todos: await ana.get(`/rooms/${room.id}/todos`) };
  }
  return { product, ana, page, create, suggest: () => button(page, 'Suggest to-dos').click() };
}
