import { http } from '@eightcount/client/src/services/api';
import { linkUrl } from '@eightcount/contract/links';
import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { bookByCard, bookFree, cancelBooking, joinWaitlist } from '../builders/bookings';
import { aPerson, somePeople } from '../builders/people';
import { runJobs, setServerTime } from '../builders/server';
import { aSession, aStudio, aWeeklyClass } from '../builders/studios';
import { aReadyVideo } from '../builders/videos';
import { closeApp, openApp, setAirplaneMode, setAppState } from '../support/app';
import { answerAlert, findText, tap } from '../support/hands';
import { phone } from '../support/phone';

const findCode = () => screen.findByLabelText('Check-in QR code');

const openTicket = (dancer, booking) => openApp({ as: dancer, link: linkUrl('Ticket', booking.id) });

describe('a ticket', () => {
  async function aCardTicket() {
    const session = await aSession(await aStudio(), { capacity: 1 });
    const [dancer, other] = await somePeople(2);
    return { session, dancer, other, ticket: await bookByCard(dancer, session) };
  }

  test('takes the place of the Book button on its session', async () => {
    const { session, dancer } = await aCardTicket();
    openApp({ as: dancer, link: linkUrl('Session', session.id) });

    await tap('Show ticket');

    expect(await findCode()).toBeOnTheScreen();
  });

  test('takes the place of the Book button on its video', async () => {
    const [studio, dancer] = await Promise.all([aStudio(), aPerson()]);
    const session = await aSession(studio);
    await aReadyVideo(studio.owner, { sessionId: session.id });
    await bookByCard(dancer, session);
    openApp({ as: dancer });

    await tap('Show ticket');

    expect(await findCode()).toBeOnTheScreen();
  });

  test('goes into the phone’s calendar', async () => {
    const { session, dancer, ticket } = await aCardTicket();
    openTicket(dancer, ticket);

    await tap('Add to calendar');

    await findText('Added to your calendar');
    expect(phone.calendarEvents).toMatchObject([{ title: session.title, startsAt: new Date(session.startsAt) }]);
  });

  test('promises its refund, and shows it as pending until it is paid', async () => {
    const { dancer, ticket } = await aCardTicket();
    openTicket(dancer, ticket);

    await tap('Cancel booking');
    expect(await answerAlert('Cancel booking')).toMatchObject({ message: 'You get the full €15.00 back.' });
    expect(await findText('Refund of €15.00 pending')).toBeOnTheScreen();

    await runJobs();
    expect(await findText('€15.00 refunded')).toBeOnTheScreen();
  });

  test('comes of paying for a waitlist offer', async () => {
    const { session, dancer, other, ticket } = await aCardTicket();
    const place = await joinWaitlist(other, session);
    await cancelBooking(dancer, ticket);
    openTicket(other, place);

    await tap('Take the spot', 'Pay €15.00');

    expect(await findCode()).toBeOnTheScreen();
  });

  test('for the waitlist shows the place, and can be left', async () => {
    const { session, other } = await aCardTicket();
    openTicket(other, await joinWaitlist(other, session));
    await findText("You're number 1 on the waitlist.");

    await tap('Leave waitlist');
    await answerAlert('Leave waitlist');

    expect(await findText('You gave up this place.')).toBeOnTheScreen();
  });

  test('that was cancelled opens under Past, even offline', async () => {
    const { dancer, ticket } = await aCardTicket();
    await cancelBooking(dancer, ticket);
    openApp({ as: dancer });
    await tap('Tickets');
    await waitFor(async () => expect(await AsyncStorage.getItem('server-data')).toContain(ticket.id));
    await closeApp();
    setAirplaneMode(true);

    openApp();
    await tap('Tickets', 'Past', /House Foundations/);

    expect(await findText('You cancelled this booking.')).toBeOnTheScreen();
  });
});

describe('offline, nine days later', () => {
  const nineDaysBefore = (time) => subDays(time, 9);
  const backdate = (key, value) =>
    ['timestamp', 'dataUpdatedAt'].includes(key) ? nineDaysBefore(value).getTime() : value;

  beforeEach(() => setServerTime(nineDaysBefore(new Date())));

  /** The app stored the ticket nine days ago without showing it, and has been in airplane mode since. */
  async function storeThenWait(dancer, { qrToken }) {
    const stored = () => AsyncStorage.getItem('server-data');
    openApp({ as: dancer });
    await waitFor(async () => expect(await stored()).toContain(qrToken));
    await closeApp();

    await AsyncStorage.setItem('server-data', JSON.stringify(JSON.parse(await stored(), backdate)));
    setAirplaneMode(true);
  }

  test('the 56th ticket opens, although it lies past the first page and was never shown', async () => {
    const [studio, dancer] = await Promise.all([aStudio(), aPerson()]);
    const classes = [1, 2, 3, 4, 5, 6, 7].map((day) =>
      aWeeklyClass(studio, { startsInHours: day * 24, priceCents: 0 }),
    );
    const tickets = await Promise.all((await Promise.all(classes)).flat().map((session) => bookFree(dancer, session)));
    const last = tickets[55];
    await storeThenWait(dancer, last);

    openApp({ link: linkUrl('Ticket', last.id) });

    expect((await findCode()).findAllByProps({ value: last.qrToken })).toHaveLength(1);
  });

  test('the schedule puts what is still to come first', async () => {
    const [studio, dancer] = await Promise.all([aStudio(), aPerson()]);
    await bookByCard(dancer, await aSession(studio, { title: 'Class gone by', startsInHours: -24 }));
    const coming = await bookByCard(dancer, await aSession(studio, { title: 'Class to come', startsInHours: 24 }));
    await storeThenWait(dancer, coming);

    openApp();
    await tap('Tickets');

    const lines = await screen.findAllByText(/^(Class |Already over)/);
    expect(lines.map((line) => line.props.children)).toEqual(['Class to come', 'Already over', 'Class gone by']);
  });
});

describe('on a signal that is too weak for an answer', () => {
  const BANNER = "Eightcount isn't answering";
  let silence;

  function unlockPhone() {
    setAppState('background');
    setAppState('active');
  }

  beforeEach(async () => {
    const dancer = await aPerson();
    openTicket(dancer, await bookByCard(dancer, await aSession(await aStudio())));
    await findCode();
    silence = jest.spyOn(http, 'request').mockRejectedValue(new Error('Timed out'));
    unlockPhone();
    await findText(BANNER);
  });

  afterEach(() => silence.mockRestore());

  test('a ticket stays, under a banner', async () => {
    expect(await findCode()).toBeOnTheScreen();
  });

  test('the banner goes with the next answer', async () => {
    silence.mockRestore();

    unlockPhone();

    await waitFor(() => expect(screen.queryByText(BANNER)).toBeNull());
  });
});
