import { jest } from '@jest/globals';

for (const [name, value] of Object.entries(globalThis.nodeNetwork)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-video', () => jest.requireActual('./video.fake'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

jest.mock('expo-localization', () => {
  const locales = [{ languageCode: 'en', regionCode: 'GB', measurementSystem: 'metric' }];
  const calendars = [{ timeZone: 'Europe/Berlin' }];
  return { getLocales: () => locales, useLocales: () => locales, useCalendars: () => calendars };
});

// Nothing is laid out here, so a list is told that it is one phone screen high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// Notes each store, so that closing the app can wipe its memory.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const stores = [];
  function create(initializer) {
    if (!initializer) return create;
    stores.push(zustand.create(initializer));
    return stores.at(-1);
  }
  return { ...zustand, create, stores };
});

// Libraries choose their code by React Native's version, which the preset gives as 1000.
const { Platform, ReactNativeVersion } = jest.requireActual('react-native');
Object.assign(Platform.constants.reactNativeVersion, {
  major: ReactNativeVersion.major,
  minor: ReactNativeVersion.minor,
});
