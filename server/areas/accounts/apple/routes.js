import { TEXT_LIMITS } from '../../../../core/limits.js';
import { cleaned, line, record } from '../../../../core/schemas/fields.js';
import { cleanLine, firstCharacters } from '../../../../core/text.js';
import { ref } from '../../../platform/http/jsonTypes.js';
import { signedIn } from '../auth/emailAccounts.js';
import { createUser, findUserBySubject, UNNAMED } from '../users/queries.js';
import { keepGrant } from './grants.js';
import { createIdentityCheck } from './identity.js';

const credential = cleaned((text) => text, 10_000);

const appleSchema = record({
  identityToken: credential.required(),
  nonce: credential.required(),
  authorizationCode: credential.nullable(),
  displayName: line(200).nullable(),
});

// Apple's name may be missing or too long, and its sheet cannot ask again. My can change it.
function fittingName(name) {
  return cleanLine(firstCharacters(name ?? '', TEXT_LIMITS.displayName)) || UNNAMED;
}

export default async function appleRoutes(app) {
  const verify = createIdentityCheck(app.settings);

  app.post(
    '/auth/apple',
    {
      config: { public: true },
      schema: { summary: 'Sign in with Apple', body: appleSchema, answer: ref('Session') },
    },
    async ({ body }) => {
      const { subject, bundleId } = await verify(body.identityToken, body.nonce, app.now());
      const authSubject = `apple:${subject}`;
      const session = await app.database.transact(async (tx) => {
        await createUser(tx, { authSubject, displayName: fittingName(body.displayName) });
        return signedIn(tx, (await findUserBySubject(tx.db, authSubject)).id);
      });
      await keepGrant(app, session.user.id, bundleId, body.authorizationCode);
      return session;
    },
  );
}
