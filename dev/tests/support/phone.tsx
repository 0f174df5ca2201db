import { existsSync, openAsBlob } from 'node:fs';
import type { Ports } from '@eightcount/client/src/ports';
import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking, Pressable, TextInput, View } from 'react-native';
import { formWith } from '../../apiClient';
import { createFakeBilling } from '../../billing.fake';
import { createFakePush } from '../../push.fake';

function newPhone() {
  return {
    // What a test sets before the app asks.
    isOnline: true,
    payment: 'succeed',
    position: 'denied',
    cameraAccess: 'granted',
    /** `{uri, durationSec, sizeBytes}`, where the URI is a file's path. */
    videoToPick: null,
    pictureToPick: null,
    /** `{name, bytes}` */
    documentToPick: null,
    /** How many uploads reach the server and then lose their reply. */
    uploadRepliesToLose: 0,
    launchLink: null,

    // What the app did.
    keychain: new Map(),
    downloads: new Set(),
    calendarEvents: [],
    sharedFiles: [],
    sharedTexts: [],
    /** The open confirmation: its question, and `answer(boolean)`. */
    alert: null,
    listeners: { network: new Set(), appState: new Set(), link: new Set() },
  };
}

/** The phone that the app under test runs on. */
export const phone = newPhone();

function listen(kind, listener) {
  phone.listeners[kind].add(listener);
  return { remove: () => void phone.listeners[kind].delete(listener) };
}

export function resetPhone() {
  Object.assign(phone, newPhone());
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => listen('appState', listener);
  Linking.addEventListener = (_, listener) => listen('link', listener);
  Linking.getInitialURL = async () => phone.launchLink;
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected: phone.isOnline });
    return listen('network', listener).remove;
  });
}

async function upload({ uri, url, headers, fields, onProgress, signal }) {
  const body = formWith(await openAsBlob(uri), fields);
  const response = await fetch(url, { method: 'POST', headers, body, signal });
  onProgress?.(1);
  if (phone.uploadRepliesToLose-- > 0) throw new Error('The connection was lost');
  return { status: response.status, body: await response.text() };
}

async function download(url, name) {
  if (!phone.isOnline) throw new Error('The phone is offline');
  const { byteLength } = await (await fetch(url)).arrayBuffer();
  phone.downloads.add(name);
  return byteLength;
}

async function pickDocument() {
  if (!phone.documentToPick) return null;
  const { name, bytes } = phone.documentToPick;
  return { name, sizeBytes: bytes.length, read: async () => new Uint8Array(bytes).buffer };
}

export function portsOfPhone(): Ports {
  return {
    apiUrl: process.env.TEST_SERVER_URL,
    billing: createFakeBilling(async () => phone.payment),
    push: createFakePush(500),
    locator: { locate: async () => phone.position },
    calendar: { propose: async (event) => phone.calendarEvents.push(event) && 'saved' },
    secureStore: {
      get: async (key) => phone.keychain.get(key) ?? null,
      set: async (key, value) => void phone.keychain.set(key, value),
      remove: async (key) => void phone.keychain.delete(key),
    },
    camera: {
      requestAccess: async () => phone.cameraAccess,
      Viewfinder: (props) => <View aria-label={`${props.facing} camera`} {...props} />,
    },
    dialogs: {
      confirm: (question) => new Promise((answer) => (phone.alert = { ...question, answer })),
      DateTimeDialog: ({ value, onPick }) => (
        <TextInput aria-label="System picker" value={value} onChangeText={onPick} />
      ),
    },
    documents: {
      pick: pickDocument,
      shareFile: async (file) => void phone.sharedFiles.push(file),
      shareText: async (text) => void phone.sharedTexts.push(text),
    },
    files: {
      exists: existsSync,
      upload,
      download,
      uriOfDownload: (name) => (phone.downloads.has(name) ? `file:///downloads/${name}` : null),
      removeDownload: (name) => void phone.downloads.delete(name),
    },
    library: {
      pickVideo: async () => phone.videoToPick,
      pickPicture: async () => phone.pictureToPick,
      frameAt: async (_, seconds) => `file:///frames/${seconds}.jpg`,
    },
    maps: {
      Map: ({ label, pins, onPinPress, ...props }) => (
        <View aria-label={label} {...props}>
          {pins.map((pin) => (
            <Pressable
              key={pin.id}
              role="button"
              aria-label={`Pin: ${pin.title}`}
              onPress={() => onPinPress?.(pin.id)}
            />
          ))}
        </View>
      ),
    },
  };
}
