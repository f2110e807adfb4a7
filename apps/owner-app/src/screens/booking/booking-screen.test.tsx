import { indiaDate, indiaInstant, shiftDate } from '@pet-clinic/contracts/india-time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';

import { BookingScreen } from './booking-screen';
import { fakeApi } from '@/testing/fake-api';
import { renderScreen } from '@/testing/render-screen';

const vaccine = { category: 'vaccination', description: '', durationMin: 15, pricePaise: 100_000 };
const [today, closedDay, fullDay, freeDay] = [0, 1, 2, 3].map((days) =>
  shiftDate(indiaDate(Date.now()), days),
);
const at = (clock: string) => indiaInstant(freeDay, clock).toISOString();

function openBooking(choices: object, replies: object = {}) {
  jest.mocked(useLocalSearchParams).mockReturnValue({ ...choices });
  const seen = fakeApi({
    'GET /config': { onlinePayment: true },
    'GET /pets': { items: [{ id: 'bruno', name: 'Bruno', species: 'dog' }] },
    'GET /clinics': { items: [{ id: 'baner', name: 'Baner', services: ['vaccination'] }] },
    'GET /services': {
      items: [
        { ...vaccine, id: 'feline', name: 'Cat vaccine', species: ['cat'] },
        { ...vaccine, id: 'rabies', name: 'Rabies', species: ['dog', 'cat'] },
      ],
    },
    'POST /appointments/quote': { pricePaise: 100_000, discountPaise: 10_000, amountPaise: 90_000 },
    ...replies,
  });
  renderScreen(<BookingScreen />);
  return seen;
}

test('only a service that suits the pet can be chosen', async () => {
  openBooking({ category: 'vaccination' });

  expect(await screen.findByRole('button', { name: /Cat vaccine.*For cats only/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /Rabies/ })).toBeEnabled();
});

test('the time step opens on the first day with room, and marks full days and last seats', async () => {
  const seen = openBooking(
    { serviceItemId: 'rabies', clinicId: 'baner' },
    {
      'GET /availability/days': {
        items: [
          { date: closedDay, free: 0, closed: true },
          { date: fullDay, free: 0, closed: false },
          { date: freeDay, free: 1, closed: false },
        ],
      },
      'GET /slots': {
        items: [
          { start: at('11:45'), available: false, capacity: 2, seatsLeft: 0 },
          { start: at('17:00'), available: true, capacity: 2, seatsLeft: 1 },
        ],
      },
    },
  );

  fireEvent.press(await screen.findByRole('button', { name: /^5:00 pm.*1 left/ }));

  expect(router.push).toHaveBeenCalledWith({
    pathname: '/book',
    params: { serviceItemId: 'rabies', clinicId: 'baner', petId: 'bruno', start: at('17:00') },
  });
  // Today and tomorrow load alongside the days, in case one of them is the first with room.
  expect(seen.filter(({ route }) => route === 'GET /slots').map(({ params }) => params.date)).toEqual([
    today,
    closedDay,
    freeDay,
  ]);
  expect(screen.getByRole('button', { name: /^11:45 am/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /Closed$/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Full$/ })).toBeOnTheScreen();
  expect(screen.getAllByText(/^(Morning|Afternoon|Evening)/)).toHaveLength(2);
});

test('without a gateway the review offers pay-at-clinic alone, and warns inside the 2 hours', async () => {
  const start = new Date(Date.now() + 3_600_000).toISOString();
  const seen = openBooking(
    { serviceItemId: 'rabies', clinicId: 'baner', start },
    { 'GET /config': { onlinePayment: false }, 'POST /appointments': { id: 'v1', status: 'confirmed' } },
  );

  expect(await screen.findByText('₹900')).toBeOnTheScreen();
  expect(screen.getByText(/starts within 2 hours/)).toBeOnTheScreen();
  expect(screen.queryByText('Pay online')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Confirm booking' }));

  await waitFor(() => expect(router.push).toHaveBeenCalledWith('/appointments/v1/confirmation'));
  expect(seen.find(({ route }) => route === 'POST /appointments')?.body).toMatchObject({
    petId: 'bruno',
    start,
    payMode: 'clinic',
  });
});
