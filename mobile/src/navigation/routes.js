import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { area as alerts } from '../screens/alerts';
import { area as badges } from '../screens/badges';
import { area as entries } from '../screens/entries';
import { area as map } from '../screens/map';
import { area as messages } from '../screens/messages';
import { area as onboarding } from '../screens/onboarding';
import { area as settings } from '../screens/settings';
import { area as sharing } from '../screens/sharing';
import { area as status } from '../screens/status';

// The order of the areas is the order of the tabs.
const areas = [onboarding, status, map, entries, messages, settings, sharing, alerts, badges];

export const tabs = areas.flatMap((area) => area.tabs ?? []);
export const runtimes = areas.flatMap((area) => area.Runtime ?? []);

const screens = areas.flatMap((area) => area.screens ?? []).map((screen) => ({ when: 'member', ...screen }));

/** The stack's screens at one stage of signing in (see `useStage`), apart from the tabs. */
export const screensAt = (stage) => [stage, 'any'].flatMap((when) => screens.filter((screen) => screen.when === when));

export const startAt = (stage) => (stage === 'member' ? 'Tabs' : screensAt(stage)[0].name);

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));
const paths = { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(screens) };

// The module keeps the last link for as long as the process lives, and on Android the location service outlives the
// screens. Left there, an old link would open again at every launch.
function used(url) {
  clearInitialURL();
  return url;
}

function subscribe(open) {
  const listener = addEventListener('url', ({ url }) => open(used(url)));
  return () => listener.remove();
}

/** Whatever a link or a reload opens has the stage's start beneath it, so there is always a way back. */
export const linkingAt = (stage) => ({
  prefixes: ['familyplanner://'],
  // React Navigation's default gives up on the link that launched the app after 150 ms.
  getInitialURL: () => used(getLinkingURL()),
  subscribe,
  config: { initialRouteName: startAt(stage), screens: paths },
});
