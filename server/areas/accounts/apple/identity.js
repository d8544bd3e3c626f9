import { createHash } from 'node:crypto';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { Refusal } from '../../../../core/refusal.js';
import { signInFailed } from '../auth/emailAccounts.js';

export const APPLE = 'https://appleid.apple.com';

/** Tests replace Apple's address through the settings; no variable of the operator's can. */
export const appleEndpoint = ({ appleUrl = APPLE }, name) => new URL(`/auth/${name}`, appleUrl);

// The app gives Apple the nonce's hash and us the nonce, so a token alone signs nobody in.
const hashOf = (nonce) => createHash('sha256').update(nonce).digest('hex');

/** Returns verify(identityToken, nonce), which gives { subject, bundleId } or throws a Refusal. */
export function createIdentityCheck(settings) {
  // jose caches the keys, and fetches them again for an unknown key id.
  const publishedKeys = createRemoteJWKSet(appleEndpoint(settings, 'keys'));
  const findKey = (header) =>
    publishedKeys(header).catch((error) => {
      if (error instanceof errors.JWKSNoMatchingKey) throw error;
      throw new Refusal(503, 'apple_unreachable', 'Apple could not be reached. Try again.');
    });

  return async (identityToken, nonce, now) => {
    const { payload } = await jwtVerify(identityToken, findKey, {
      algorithms: ['RS256'],
      issuer: APPLE,
      audience: settings.appleBundleIds,
      requiredClaims: ['sub', 'exp'],
      currentDate: new Date(now),
    }).catch((error) => Promise.reject(error instanceof Refusal ? error : signInFailed()));
    if (payload.nonce !== hashOf(nonce)) throw signInFailed();
    return { subject: payload.sub, bundleId: payload.aud };
  };
}
