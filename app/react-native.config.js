const firebase = require('./firebase.config.js');

const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: firebase.enabled
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
