const { subscribe, unsubscribe } = require('node:diagnostics_channel');
const { Session } = require('node:inspector/promises');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const NETWORK_CLASSES = [
  'fetch',
  'Request',
  'Response',
  'Headers',
  'FormData',
  'Blob',
  'ReadableStream',
  'TextDecoder',
  'URL',
  'URLSearchParams',
];

/** A process takes a fifth of a second to exit for each gigabyte. Unlike `gc()`, this also empties V8's caches. */
async function giveMemoryBack() {
  const inspector = new Session();
  inspector.connect();
  await inspector.post('HeapProfiler.collectGarbage');
  inspector.disconnect();
}

/**
 * A phone ends an app's timers and connections with its process. Here the process is a worker that lives on, and Jest
 * gives it half a second to exit after its last file. So nothing that the app leaves behind may hold it up.
 */
module.exports = class extends ReactNativeEnvironment {
  timers = [];
  sockets = [];
  noteSocket = ({ socket }) => this.sockets.push(socket);

  constructor(config, context) {
    super(config, context);
    const { env } = this.global.process;
    env.TEST_SERVER_URL = process.env.TEST_SERVER_URLS.split(',')[process.env.JEST_WORKER_ID - 1];
    env.RNTL_SKIP_AUTO_CLEANUP = 'true';
    // jest-expo's `fetch` is inert, so Node's own is kept aside for nativeModules.ts to put back.
    this.global.nodeNetwork = Object.fromEntries(NETWORK_CLASSES.map((name) => [name, globalThis[name]]));

    subscribe('net.client.socket', this.noteSocket);
    // A late reply can set a timer after the others were cleared.
    this.global.setTimeout = (...args) => {
      this.timers.push(setTimeout(...args).unref());
      return this.timers.at(-1);
    };
  }

  handleTestEvent({ name }) {
    if (name === 'teardown') this.timers.forEach(clearTimeout);
  }

  async teardown() {
    unsubscribe('net.client.socket', this.noteSocket);
    for (const socket of this.sockets) socket.unref();
    await super.teardown();
    await giveMemoryBack();
  }
};
