import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { bookByCard, reloadBooking } from '../builders/bookings';
import { aPerson } from '../builders/people';
import { aSession, aStudio } from '../builders/studios';
import { openApp, switchTo } from '../support/app';
import { showCode } from '../support/camera';
import { findText, tap } from '../support/hands';

test("check 8: a scan 30 minutes before the start checks in once, and the dancer's Progress rises by 1", async () => {
  const studio = await aStudio({ name: 'Studio Nord' });
  const dancer = await aPerson();
  const ticket = await bookByCard(dancer, await aSession(studio, { startsInHours: 0.5 }));
  openApp({ as: dancer });
  await tap('Me', 'Progress');
  expect(await screen.findByLabelText('Classes attended: 0')).toBeOnTheScreen();

  await switchTo(studio.owner);
  await tap('Me', 'Studio Nord', 'Scan tickets');
  await showCode(ticket.qrToken);
  expect(await findText('Checked in')).toBeOnTheScreen();
  expect(await reloadBooking(dancer, ticket)).toMatchObject({ status: 'attended' });

  await tap('Scan next');
  await showCode(ticket.qrToken);
  expect(await findText('Already checked in')).toBeOnTheScreen();

  await switchTo(dancer);
  await tap('Me', 'Progress');
  expect(await screen.findByLabelText('Classes attended: 1')).toBeOnTheScreen();
});
