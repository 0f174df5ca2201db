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

/** jest-expo's `fetch` is inert, so Node's own is kept aside for nativeModules.ts to put back. */
module.exports = class extends ReactNativeEnvironment {
  timers = [];

  constructor(config, context) {
    super(config, context);
    const { env } = this.global.process;
    env.TEST_SERVER_URL = process.env.TEST_SERVER_URLS.split(',')[process.env.JEST_WORKER_ID - 1];
    env.RNTL_SKIP_AUTO_CLEANUP = 'true';
    this.global.nodeNetwork = Object.fromEntries(NETWORK_CLASSES.map((name) => [name, globalThis[name]]));

    // A phone ends an app's timers with its process. Here the end of the file does.
    this.global.setTimeout = (...args) => {
      this.timers.push(setTimeout(...args));
      return this.timers.at(-1);
    };
  }

  handleTestEvent({ name }) {
    if (name === 'teardown') this.timers.forEach(clearTimeout);
  }
};
