// Turns web addresses and links into stacks of screens, and back.
import { getStateFromPath } from '@react-navigation/native';
import { getInitialURL } from 'expo-linking';
import { Linking } from 'react-native';
import { readInviteCode } from '../../../../core/inviteCode.js';
import { API_URL } from '../../config/environment';
import { selectPendingInvite } from '../../store/inviteSlice.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { askBeforeLeaving } from '../../ui/forms/unsavedInput.js';
import { needsRoom, SIGNED_OUT_SCREENS, STACK_SCREENS, TABS } from './screens.js';

const PREFIXES = ['goalrooms://', `${API_URL}/`];
const START_LINK = 'goalrooms://app';
const INVITE_PATH = /^\/?(app\/)?join\/([^/?#]+)/i;

const pathsOf = (screens) =>
  Object.fromEntries(screens.map(({ name, path }) => [name, `app/${path}`]));

const config = {
  initialRouteName: 'Rooms',
  screens: {
    ...pathsOf([...SIGNED_OUT_SCREENS, ...STACK_SCREENS]),
    Room: { screens: pathsOf(TABS) },
  },
};

// The share target and the development client open the app with links of their own.
const isScreenLink = (url) =>
  PREFIXES.some(
    (prefix) => url.startsWith(prefix) && /^(app|join)\b/i.test(url.slice(prefix.length)),
  );

const isSignedOutRoute = (route) => SIGNED_OUT_SCREENS.some(({ name }) => name === route?.name);

function routeAt(path) {
  const invite = INVITE_PATH.exec(path)?.[2];
  if (invite)
    return { name: 'Join', params: { code: readInviteCode(`/join/${invite}`) ?? invite } };
  try {
    return getStateFromPath(path, config)?.routes.at(-1);
  } catch (error) {
    // A messenger can cut a link in the middle of an escaped character.
    if (!(error instanceof URIError)) throw error;
  }
}

function startRoute(state) {
  const code = selectPendingInvite(state);
  return code ? { name: 'Join', params: { code } } : { name: 'Room' };
}

/** The stack for a path, with the screens that Back should lead to. Any other path starts the app. */
export function stackAt(path, state) {
  const asked = routeAt(path);
  if (!selectUserId(state)) {
    const params = isSignedOutRoute(asked) ? asked.params : asked && { next: path };
    return { routes: [{ name: 'SignIn', params }, ...(asked?.name === 'SignUp' ? [asked] : [])] };
  }
  if (isSignedOutRoute(asked)) return stackAt(asked.params?.next ?? '', state);
  const route = asked ?? startRoute(state);
  const beneath = needsRoom(route.name) ? ['Rooms', 'Room'] : ['Rooms'];
  return {
    routes: [...beneath.filter((name) => name !== route.name).map((name) => ({ name })), route],
  };
}

export function createLinking(store) {
  return {
    prefixes: PREFIXES,
    config,
    subscribe(open) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        if (isScreenLink(url)) askBeforeLeaving(() => open(url));
      });
      return () => subscription.remove();
    },
    getStateFromPath: (path) => stackAt(path, store.getState()),
    async getInitialURL() {
      const url = await getInitialURL();
      return url && isScreenLink(url) ? url : START_LINK;
    },
  };
}
