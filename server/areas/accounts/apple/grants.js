// Apple asks that deleting an account revokes its grant. That takes the operator's key, and a
// refresh token got at sign-in. Neither step may stand in the user's way, so failures are logged.
import { readFile } from 'node:fs/promises';
import axios from 'axios';
import { importPKCS8, SignJWT } from 'jose';
import { APPLE, appleEndpoint } from './identity.js';

const TIMEOUT_MS = 5000;
const SECRET_SECONDS = 300;

const hasKey = (settings) => settings.appleTeamId && settings.appleKeyId && settings.appleKeyFile;

async function clientSecret({ settings, now }, bundleId) {
  const key = await importPKCS8((await readFile(settings.appleKeyFile, 'utf8')).trim(), 'ES256');
  const iat = Math.floor(Date.parse(now()) / 1000);
  const claims = { iss: settings.appleTeamId, sub: bundleId, aud: APPLE, iat };
  return new SignJWT({ ...claims, exp: iat + SECRET_SECONDS })
    .setProtectedHeader({ alg: 'ES256', kid: settings.appleKeyId })
    .sign(key);
}

async function callApple(app, name, bundleId, fields) {
  const client = { client_id: bundleId, client_secret: await clientSecret(app, bundleId) };
  const form = new URLSearchParams({ ...client, ...fields });
  const url = appleEndpoint(app.settings, name).href;
  return (await axios.post(url, form, { timeout: TIMEOUT_MS })).data;
}

export async function keepGrant(app, userId, bundleId, code) {
  if (!code || !hasKey(app.settings)) return;
  try {
    const exchange = { code, grant_type: 'authorization_code' };
    const { refresh_token: refreshToken } = await callApple(app, 'token', bundleId, exchange);
    await app.database.transact(({ db }) =>
      db
        .insertInto('appleGrants')
        .values({ userId, bundleId, refreshToken })
        .onConflict((clash) => clash.columns(['userId', 'bundleId']).doUpdateSet({ refreshToken }))
        .execute(),
    );
  } catch (error) {
    app.log.warn(`Could not get a refresh token from Apple: ${error.message}`);
  }
}

export async function revokeGrantsAfterCommit(app, tx, userId) {
  if (!hasKey(app.settings)) return;
  const grants = tx.db.selectFrom('appleGrants').selectAll().where('userId', '=', userId);
  for (const { bundleId, refreshToken } of await grants.execute()) {
    const fields = { token: refreshToken, token_type_hint: 'refresh_token' };
    tx.afterCommit(() =>
      callApple(app, 'revoke', bundleId, fields).catch((error) =>
        app.log.warn(`Could not revoke a Sign in with Apple grant: ${error.message}`),
      ),
    );
  }
}
