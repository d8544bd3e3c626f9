import {
  passwordChangeSchema,
  signInSchema,
  signUpSchema,
} from '../../../../core/schemas/account.js';
import { flag } from '../../../../core/schemas/fields.js';
import { ref } from '../../../platform/http/jsonTypes.js';
import { changePassword } from './changePassword.js';
import { signIn, signUp } from './emailAccounts.js';
import { endSessions } from './sessions.js';

const emailSchema = signInSchema
  .shape({ create: flag() })
  .when('.create', { is: true, then: (schema) => schema.shape(signUpSchema.fields) });

export default async function authRoutes(app) {
  app.post(
    '/auth/email',
    {
      config: { public: true },
      schema: {
        summary: 'Sign in, or sign up with `create` and `displayName`',
        body: emailSchema,
        answer: ref('Session'),
      },
    },
    ({ body }) => (body.create ? signUp(app.database, body) : signIn(app.database, body)),
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session' } },
    async ({ user, sessionId }, reply) => {
      await app.database.transact((tx) => endSessions(tx, user.id, sessionId));
      return reply.code(204).send();
    },
  );

  app.post(
    '/me/password',
    {
      schema: {
        summary: 'Change your password, and end your other sessions',
        body: passwordChangeSchema,
      },
    },
    changePassword(app),
  );
}
