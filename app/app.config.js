const firebase = require('./firebase.config.js');
const { version } = require('./package.json');
const palettes = require('./src/ui/palettes.json');

const VARIANTS = {
  development: { name: 'Goal Rooms Dev', idSuffix: '.dev', isRelease: false },
  preview: { name: 'Goal Rooms Preview', idSuffix: '.preview', isRelease: true },
  production: { name: 'Goal Rooms', idSuffix: '', isRelease: true },
};
const BRAND_COLOR = palettes.light.brand;
const LINK_PATHS = ['/join/', '/app/'];
const CAMERA_TEXT = 'Goal Rooms uses the camera to take photos that you attach to to-dos.';
const PHOTOS_TEXT =
  'Goal Rooms uses the photos that you choose for to-dos, your avatar and messages to support.';

function readVariant(name = 'development') {
  if (Object.hasOwn(VARIANTS, name)) return VARIANTS[name];
  throw new Error(`APP_VARIANT must be one of ${Object.keys(VARIANTS).join(', ')}, not "${name}".`);
}

function readServer(address, { isRelease }) {
  if (!address && !isRelease) return undefined;
  const server = URL.canParse(address) ? new URL(address) : undefined;
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  if (!protocols.includes(server?.protocol) || server.href !== `${server.origin}/`) {
    throw new Error(
      `API_URL must be the server's ${isRelease ? 'https' : 'http or https'} address with no path, ` +
        'such as https://rooms.example.org.',
    );
  }
  return server;
}

const appLinkFilter = (host) => ({
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: LINK_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
});

const listPlugins = (bundleId, { isRelease }) => [
  'expo-apple-authentication',
  'expo-background-task',
  ['expo-dev-client', { addGeneratedScheme: !isRelease }],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
  [
    'expo-camera',
    {
      cameraPermission: CAMERA_TEXT,
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  [
    'expo-image-picker',
    { photosPermission: PHOTOS_TEXT, cameraPermission: CAMERA_TEXT, microphonePermission: false },
  ],
  [
    'expo-splash-screen',
    {
      image: './assets/adaptive-icon.png',
      imageWidth: 240,
      // Not white: it shows before the app can know that its user chose the dark theme.
      backgroundColor: palettes.light.accent,
      dark: { image: './assets/adaptive-icon.png', backgroundColor: palettes.dark.page },
    },
  ],
  './plugins/withStorageSize.js',
  './plugins/withSharePrivacyManifest.js',
  [
    'expo-sharing',
    {
      ios: {
        enabled: true,
        appGroupId: `group.${bundleId}`,
        activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1 },
      },
      android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
    },
  ],
  [
    'expo-build-properties',
    {
      // Android's debug manifest lifts the cleartext ban, for Metro and a local server.
      android: { usesCleartextTraffic: false, enableMinifyInReleaseBuilds: true },
      ios: {
        // Built with Xcode 27, an app without scenes is stopped at launch.
        enableSceneSupport: true,
        ...(firebase.enabled && {
          useFrameworks: 'static',
          forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
        }),
      },
    },
  ],
  ...(firebase.enabled
    ? [
        ['@react-native-firebase/app', { ios: { disableSPM: true } }],
        '@react-native-firebase/crashlytics',
      ]
    : []),
];

module.exports = () => {
  const variant = readVariant(process.env.APP_VARIANT || undefined);
  const server = readServer(process.env.API_URL, variant);
  const bundleId = `${process.env.BUNDLE_ID || 'app.goalrooms'}${variant.idSuffix}`;
  const buildNumber = process.env.BUILD_NUMBER || '1';
  // Both systems verify a link's host over HTTPS only.
  const linkHosts = server?.protocol === 'https:' ? [server.hostname] : [];

  return {
    name: variant.name,
    slug: 'goalrooms',
    scheme: 'goalrooms',
    version,
    platforms: ['ios', 'android', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: bundleId,
      buildNumber,
      appleTeamId: process.env.APPLE_TEAM_ID,
      googleServicesFile: firebase.iosFile,
      usesAppleSignIn: true,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      // The app reads shares from the app group. `pod install` adds its libraries' reasons.
      privacyManifests: {
        NSPrivacyAccessedAPITypes: [
          {
            NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
            NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
          },
        ],
      },
      infoPlist: {
        ITSAppUsesNonExemptEncryption: false,
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: !variant.isRelease,
        },
      },
    },
    android: {
      package: bundleId,
      versionCode: Number(buildNumber),
      googleServicesFile: firebase.androidFile,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
      intentFilters: linkHosts.map(appLinkFilter),
      // A restored outbox would send its writes again from a second phone.
      allowBackup: false,
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    web: { output: 'single', favicon: './assets/favicon.png' },
    plugins: listPlugins(bundleId, variant),
    extra: { apiUrl: server?.origin, crashReports: firebase.enabled },
  };
};
