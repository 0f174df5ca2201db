import '@eightcount/client/global.css';
import { App } from '@eightcount/client/src/App';
import type { Ports } from '@eightcount/client/src/ports';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

/* eslint-disable @typescript-eslint/no-require-imports -- The native adapters crash a browser as soon as they load. */
const { ports }: { ports: Ports } = Platform.OS === 'web' ? require('./preview/ports') : require('./phonePorts');

registerRootComponent(() => createElement(App, { ports }));
