import './global.css';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { nativeDevice } from './src/adapters/device';
import { App } from './src/App';
import type { Ports } from './src/ports';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built.');

// No billing or push vendor is chosen yet. Their adapters belong here: see docs/operations.md.
const ports: Ports = { apiUrl, billing: null, push: null, ...nativeDevice };

registerRootComponent(() => createElement(App, { ports }));
