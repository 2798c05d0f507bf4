import { act, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { ApiClient } from '../../support/api-client';
import { SAME_DAY_SCHEDULE, SITE_POSITION } from '../../support/scenario';
import { expectText, launchSignedIn, pressButton, pressControl, scenario } from '../support/app';
import { sendNativeRequest } from '../support/native-fetch';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  requestForegroundPermissionsAsync: async () => ({ status: 'granted', granted: true }),
}));

const MY_SHIFTS_URL = 'relevo://app/my-shifts';

let worker: ApiClient;

beforeEach(async () => {
  worker = await scenario.addWorker();
});

function mockPosition({ lat, lng }: typeof SITE_POSITION) {
  const coords = { latitude: lat, longitude: lng, accuracy: 12 };
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords } as Location.LocationObject);
}

async function launchAtShiftStart() {
  const { shift } = await scenario.addBooking(worker, SAME_DAY_SCHEDULE);
  scenario.clock.jumpTo(shift.startAt);
  await launchSignedIn(MY_SHIFTS_URL);
}

test("a feed row shows the pay and the site's local time", async () => {
  await scenario.addShift();
  await launchSignedIn();
  const row = await screen.findByRole('button', { name: /Canal Street Depot/ });
  expect(row).toHaveTextContent(/\$135\.00.*Mon, Jan 11 · 9:00 AM – 5:00 PM/);
});

test('two taps from the feed book a shift', async () => {
  const shift = await scenario.addShift();
  await launchSignedIn();
  await pressButton(/Canal Street Depot/);
  await pressButton('Book · $135.00');

  await expectText("You're booked!");
  expect((await worker.get('/bookings')).body.items).toMatchObject([{ shiftId: shift.id }]);
});

test('a POST without parameters has a JSON content type', async () => {
  const shift = await scenario.addShift();
  await launchSignedIn(`relevo://app/shift/${shift.id}`);
  await pressButton('Book · $135.00');
  await expectText("You're booked!");

  const bookRequest = sendNativeRequest.mock.calls.flat().find(({ method }) => method === 'POST');
  expect(bookRequest?.headers.get('content-type')).toBe('application/json');
});

test('losing the last spot opens the just-filled sheet', async () => {
  const otherWorker = await scenario.addWorker({ contact: 'luis@example.com' });
  const shift = await scenario.addShift({ headcount: 1 });
  await launchSignedIn(`relevo://app/shift/${shift.id}`);
  await expectText('Last spot');

  await otherWorker.post(`/shifts/${shift.id}/book`);
  await pressButton('Book · $135.00');

  expect(await screen.findByRole('heading', { name: 'This shift was just filled' })).toBeOnTheScreen();
});

test('a late cancellation applies the penalty that it previews', async () => {
  await scenario.addBooking(worker, SAME_DAY_SCHEDULE);
  await launchSignedIn(MY_SHIFTS_URL);
  await pressButton('Cancel');
  await expectText('Reliability 80 → 70');
  await pressButton('Cancel shift');

  await expectText('No upcoming shifts');
  expect((await worker.get('/me')).body.reliability).toBe(70);
});

test('a left swipe on a booking opens the cancellation dialog', async () => {
  await scenario.addBooking(worker);
  await launchSignedIn(MY_SHIFTS_URL);
  const gesture = await waitFor(() => getByGestureTestId('swipe-to-cancel'));

  const swipeEvents = [{ state: State.ACTIVE }, { state: State.END, translationX: -100 }];
  act(() => fireGestureHandler(gesture, swipeEvents));

  await expectText('Cancel this shift?');
});

test('checking in at the site starts the shift', async () => {
  mockPosition(SITE_POSITION);
  await launchAtShiftStart();
  await pressButton('Check in');
  await expectText("You're checked in");
});

test('checking in 2 km from the site asks the worker to move closer', async () => {
  mockPosition({ ...SITE_POSITION, lat: 41.885 });
  await launchAtShiftStart();
  await pressButton('Check in');
  await expectText('Move closer to the site to check in.');
});

test('checking out opens the timesheet', async () => {
  await scenario.addCheckedInBooking(worker);
  await launchSignedIn(MY_SHIFTS_URL);
  await pressButton('Check out');
  await pressButton('Yes, check out');
  await expectText('Your hours are in');
});

test('a payout in Earnings opens its shifts', async () => {
  await scenario.addPayout(worker, { status: 'paid' });
  await launchSignedIn('relevo://app/earnings');
  await pressButton('$150.00');
  await expectText('Canal Street Depot');
});

test('choosing Spanish in Profile translates the feed', async () => {
  await launchSignedIn('relevo://app/profile');
  await pressControl('radio', 'Español');
  await pressControl('tab', /^Buscar/);
  await expectText(/^Aún no hay turnos/);
});
