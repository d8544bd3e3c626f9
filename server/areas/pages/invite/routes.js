import { readFile } from 'node:fs/promises';
import { readInviteCode } from '../../../../core/inviteCode.js';
import { originOf } from '../../../platform/http/originOf.js';
import { findInvitedRoom } from '../../rooms/queries.js';
import { ICON_PATH, invitePage, unknownCodePage } from './page.js';
import { sendPage } from './strayAddresses.js';

const open = (schema) => ({ config: { public: true }, schema });
const PAGE = open({ summary: 'The invite page', produces: ['text/html'] });
const ICON = open({ summary: 'The icon in a preview of an invite', produces: ['image/png'] });
const APPLE = open({ summary: 'Lets iOS open links in the app', answer: { type: 'object' } });
const ANDROID = open({ summary: 'Lets Android open links in the app', answer: { type: 'array' } });

const ICON_FILE = new URL('../../../../app/assets/icon.png', import.meta.url);
const APP_LINK_PATHS = ['/join/*', '/app/*'];

function appleAssociation({ appleTeamId, appleBundleIds }) {
  const detail = {
    appIDs: appleBundleIds.map((bundleId) => `${appleTeamId}.${bundleId}`),
    components: APP_LINK_PATHS.map((path) => ({ '/': path })),
  };
  return { applinks: { details: appleTeamId ? [detail] : [] } };
}

// Android takes the paths from the app's own manifest.
function androidStatements({ androidPackage, androidCertificates }) {
  if (androidCertificates.length === 0) return [];
  const target = {
    namespace: 'android_app',
    package_name: androidPackage,
    sha256_cert_fingerprints: androidCertificates.map((print) => print.toUpperCase()),
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

/** What an invite link shows where the app does not take it, and the files that let the app take it. */
export default async function invitePageRoutes(app) {
  const { settings, database, rooms } = app;

  async function showInvite(request, reply) {
    const origin = originOf(request);
    // A messenger may take a closing bracket or full stop into the link.
    const code = readInviteCode(`/join/${request.params.code}`);
    const state = await findInvitedRoom(database.db, code, rooms.find).catch((error) => {
      if (error.status !== 404) throw error;
    });
    return state
      ? sendPage(reply, 200, invitePage(state.room, origin))
      : sendPage(reply, 404, unknownCodePage(origin));
  }

  app.get('/join/:code', PAGE, showInvite);
  app.get('/join/:code/', PAGE, showInvite);
  app.get(ICON_PATH, ICON, async (_, reply) =>
    reply
      .type('image/png')
      .headers({ 'cache-control': 'max-age=86400', 'cross-origin-resource-policy': 'cross-origin' })
      .send(await readFile(ICON_FILE)),
  );
  app.get('/.well-known/apple-app-site-association', APPLE, async () => appleAssociation(settings));
  app.get('/.well-known/assetlinks.json', ANDROID, async () => androidStatements(settings));
}
