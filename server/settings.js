import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { join, resolve } from 'node:path';
import envPaths from 'env-paths';

const userFolders = envPaths('goalrooms', { suffix: '' });

function readPort(text = '3000') {
  if (/^\d{1,5}$/.test(text) && Number(text) <= 65535) return Number(text);
  throw new Error(`PORT must be a number from 0 to 65535, not "${text}".`);
}

function readAddress(name, text) {
  if (text === undefined) return undefined;
  if (/^https?:\/\//i.test(text) && URL.canParse(text)) return text.replace(/\/+$/, '');
  throw new Error(`${name} must be an address that starts with http:// or https://.`);
}

function readList(text = '') {
  return text.split(/[,\s]+/).filter(Boolean);
}

function readDatabaseUrl(text) {
  if (text === undefined || /^postgres(ql)?:\/\//i.test(text)) return text;
  // The value is not repeated, as it may hold a password.
  throw new Error('DATABASE_URL must start with postgres://. Leave it unset for SQLite.');
}

function isNetwork(text) {
  const [, address, prefix = 1] = /^([^/]*)(?:\/(\d+))?$/.exec(text) ?? [];
  return prefix >= 1 && prefix <= { 4: 32, 6: 128 }[isIP(address ?? '')];
}

function readNetworks(name, text) {
  const wrong = readList(text).find((entry) => !isNetwork(entry));
  if (wrong === undefined) return readList(text);
  throw new Error(`${name} takes IP addresses or ranges such as 10.0.0.0/8, not "${wrong}".`);
}

// Only a program on this machine can reach such a server, so whatever forwards to it is ours.
function defaultProxies(host) {
  const isLoopback = /^(localhost|127(\.\d+){3}|::1)$/i.test(host);
  return isLoopback ? '127.0.0.0/8 ::1' : '';
}

function readSwitch(name, text = 'on') {
  if (/^(on|off)$/i.test(text)) return text.toLowerCase() === 'on';
  throw new Error(`${name} must be on or off, not "${text}".`);
}

function readMegabytes(name, text) {
  if (text === undefined) return undefined;
  if (/^\d{1,9}$/.test(text)) return Number(text) * 1e6;
  throw new Error(`${name} must be a whole number of megabytes, not "${text}".`);
}

function readPage(name, path) {
  try {
    return path && readFileSync(path, 'utf8');
  } catch (error) {
    throw new Error(`${name} cannot be read: ${error.message}`, { cause: error });
  }
}

/** Checks the environment once, at start. An empty variable counts as unset. */
export function readSettings(environment) {
  const get = (name) => environment[name]?.trim() || undefined;
  const host = get('HOST') ?? '127.0.0.1';
  return {
    port: readPort(get('PORT')),
    host,
    publicUrl: readAddress('PUBLIC_URL', get('PUBLIC_URL')),
    dataDir: resolve(get('DATA_DIR') ?? userFolders.data),
    databaseUrl: readDatabaseUrl(get('DATABASE_URL')),
    storageQuota: readMegabytes('STORAGE_QUOTA_MB', get('STORAGE_QUOTA_MB') ?? '1000'),
    diskReserve: readMegabytes('DISK_RESERVE_MB', get('DISK_RESERVE_MB')),
    aiModel: get('AI_MODEL'),
    aiUrl: readAddress('AI_URL', get('AI_URL')),
    modelsDir: resolve(get('MODELS_DIR') ?? join(userFolders.cache, 'models')),
    linkPreviewAllow: readNetworks('LINK_PREVIEW_ALLOW', get('LINK_PREVIEW_ALLOW')),
    rateLimits: readSwitch('RATE_LIMITS', get('RATE_LIMITS')),
    trustedProxies: readNetworks('TRUSTED_PROXIES', get('TRUSTED_PROXIES') ?? defaultProxies(host)),
    operatorContact: get('OPERATOR_CONTACT'),
    privacyHtml: readPage('PRIVACY_FILE', get('PRIVACY_FILE')),
    termsHtml: readPage('TERMS_FILE', get('TERMS_FILE')),
    appleBundleIds: readList(
      get('APPLE_BUNDLE_IDS') ?? 'app.goalrooms app.goalrooms.preview app.goalrooms.dev',
    ),
    appleTeamId: get('APPLE_TEAM_ID'),
    appleKeyId: get('APPLE_KEY_ID'),
    appleKeyFile: get('APPLE_KEY_FILE'),
    androidPackage: get('ANDROID_PACKAGE') ?? 'app.goalrooms',
    androidCertificates: readList(get('ANDROID_CERT_SHA256')),
  };
}
