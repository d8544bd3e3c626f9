import { startTestServer } from '../../../testing/startTestServer.js';
import { askForSuggestions } from './askForSuggestions.js';
import { startScriptedModel } from './scriptedModel.js';

/** A real server, a scripted model and a signed-in user, all closed when the test ends. */
export async function startWithModel(t, script, { environment, aiLimits } = {}) {
  const model = await startScriptedModel(script);
  const server = await startTestServer({ AI_URL: model.url, ...environment }, { aiLimits });
  t.after(() => server.close().then(model.close));
  const ana = await server.signUp('Ana');
  return {
    model,
    server,
    ana,
    ask: (body, person = ana) => askForSuggestions(server.url, person, body),
  };
}
