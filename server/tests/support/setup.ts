import { afterAll, beforeAll, beforeEach } from 'vitest';
import { server, startServer } from './server';

beforeAll(() => startServer());
beforeEach(() => server.reset());
afterAll(() => server.stop());
