import { addLocalDays, mondayOf } from '@eightcount/contract/rules/localDates';
import { addLocalWeeks } from '@eightcount/contract/rules/schedule';
import { today } from '@eightcount/client/src/core/wallClock';
import { fireEvent, screen } from '@testing-library/react-native';
import { findControl, findText, pickDateOrTime, tap, type } from '../support/hands';

const NEXT_TUESDAY = addLocalDays(mondayOf(today()), 8);
const EIGHT_TUESDAYS = Array.from({ length: 8 }, (_, week) => addLocalWeeks(NEXT_TUESDAY, week));

const inWords = (day) => `Tue,? ${Number(day.slice(-2))} \\w+`;

export async function openStudioInBerlin() {
  await tap('Me', 'Open a studio');
  await type('Studio name', 'Studio Nord');
  await type('Address', 'Torstraße 1, Berlin');
  await tap('City');
  await type('City or postcode', 'Berlin');
  await tap('Berlin', 'Place the pin');
  fireEvent(await screen.findByLabelText('Map for placing the pin'), 'placePress', { lat: 52.529, lng: 13.401 });
  await tap('Use this place', 'Open studio');
}

export async function scheduleWeeklyClass() {
  await tap('New session');
  await type('Title', 'House Foundations');
  await tap('Style', 'House', 'Repeats weekly');
  await pickDateOrTime('Date', NEXT_TUESDAY);
  await pickDateOrTime('Start', '19:00');
  await type('Spots', '2');
  await type('Price', '15.00');
  await tap('Add to schedule');
  await findText('8 dates scheduled');
}

export async function findEachInMonthView() {
  let month = today().slice(0, 7);
  for (const day of EIGHT_TUESDAYS) {
    if (!day.startsWith(month)) await tap('Next month');
    month = day.slice(0, 7);
    await findControl(new RegExp(`^${inWords(day)}, 1 class$`));
  }
}

export async function findEachInWeekView() {
  await tap('Week', 'Today');
  for (const day of EIGHT_TUESDAYS) {
    await tap('Next week');
    await findControl(new RegExp(`^House Foundations, ${inWords(day)}, 19:00$`));
  }
}
