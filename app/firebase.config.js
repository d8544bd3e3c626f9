const { existsSync } = require('node:fs');
const path = require('node:path');

const ifPresent = (file) => (existsSync(path.join(__dirname, file)) ? `./${file}` : undefined);

const iosFile = ifPresent('GoogleService-Info.plist');
const androidFile = ifPresent('google-services.json');

// Firebase can be neither configured nor linked without its files, so they are the switch.
module.exports = { iosFile, androidFile, enabled: Boolean(iosFile || androidFile) };
