import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { aPerson } from '../builders/people';
import { aSession, aStudio } from '../builders/studios';
import { openApp } from '../support/app';
import { findText, tap, type } from '../support/hands';
import { phone } from '../support/phone';

test('check 10: with location denied, an entered city lists sessions by time, with distances from its centre', async () => {
  const central = await aStudio({ name: 'Isartor', lat: 48.135, lng: 11.582 });
  const outer = await aStudio({ name: 'Pasing', lat: 48.15, lng: 11.461 });
  await aSession(central, { startsInHours: 50 });
  await aSession(outer, { startsInHours: 26 });
  await aSession(await aStudio({ name: 'In Berlin' }));
  phone.position = 'denied';
  openApp({ as: await aPerson() });

  await tap('Discover', 'Enter a city or postcode');
  await type('City or postcode', 'München');
  await tap('Munich');

  await findText('House Foundations');
  const places = screen.getAllByText(/ · \d\.\d km$/).map((line) => line.props.children);
  expect(places).toEqual(['Pasing · 8.6\u00a0km', 'Isartor · 0.6\u00a0km']);
});
