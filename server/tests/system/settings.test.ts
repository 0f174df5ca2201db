import { expect, test } from 'vitest';
import { readSettings } from '../../src/config/settings';

const COMPLETE = {
  DATABASE_URL: 'postgres://localhost/eightcount',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'hello@example.com',
  APP_SECRET: 'x'.repeat(32),
  PUBLIC_URL: 'https://api.example.com/',
  MEDIA_DIR: 'media',
};

test.each(Object.keys(COMPLETE))('a missing %s is named', (name) => {
  expect(() => readSettings({ ...COMPLETE, [name]: '' })).toThrow(`${name} is missing`);
});

test('a short secret is refused', () => {
  expect(() => readSettings({ ...COMPLETE, APP_SECRET: 'hunter2' })).toThrow('APP_SECRET is wrong');
});

test('by default the server listens on loopback only', () => {
  expect(readSettings(COMPLETE).HOST).toBe('127.0.0.1');
});
