import { setTimeout as sleep } from 'node:timers/promises';
import { App } from '@eightcount/client/src/App';
import { TOKEN_KEY } from '@eightcount/client/src/services/start';
import { linkUrl } from '@eightcount/contract/links';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { stores } from 'zustand';
import { phone, portsOfPhone } from './phone';

// Lets a reply that is on its way reach the phone's storage.
const SETTLING_MS = 150;

let running = null;

/** Starts the real app: signed in `as` someone, from a deep `link`, or with some `ports` replaced. */
export function openApp({ as, link = null, ports } = {}) {
  if (as) phone.keychain.set(TOKEN_KEY, as.token);
  phone.launchLink = link;
  running = render(<App ports={{ ...portsOfPhone(), ...ports }} />);
}

export const openDashboard = (studio) => openApp({ as: studio.owner, link: linkUrl('Dashboard', studio.id) });

/** Ends the app's process: its memory is gone, and what it stored stays. */
export async function closeApp() {
  await sleep(SETTLING_MS);
  running?.unmount();
  running = null;

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const downloads = new Set(phone.downloads);
  for (const store of stores) store.setState(store.getInitialState(), true);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(stored);
  phone.downloads = downloads;
}

/** Goes on with another person, on a phone of their own. */
export async function switchTo(person, options = {}) {
  await closeApp();
  await AsyncStorage.clear();
  openApp({ as: person, ...options });
}

const tell = (kind, news) => act(() => phone.listeners[kind].forEach((listener) => listener(news)));

export function setAirplaneMode(isOn: boolean) {
  phone.isOnline = !isOn;
  tell('network', { isConnected: !isOn });
}

export const setAppState = (state: 'active' | 'background') => tell('appState', state);
export const openLink = (url: string) => tell('link', { url });
