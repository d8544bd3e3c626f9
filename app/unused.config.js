// Metro bundles all that a package's index names. The app draws none of these, so bundles and Jest
// both get empty modules in their place.
const PARTS = [
  'react-native-svg/.*/(filters/|Fe[A-Z]|FilterNativeComponent|xml)',
  'react-native-gesture-handler/.*/components/(?!GestureHandlerRootView)',
  'uuid/dist/(v[1367]|md5)(ToV.)?\\.js',
];

module.exports = `/node_modules/(${PARTS.join('|')})`;
