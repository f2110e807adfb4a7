import { fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { ClinicList } from './clinic-list';
import { fakeApi } from '@/testing/fake-api';
import { renderScreen } from '@/testing/render-screen';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined' },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 18.5, longitude: 73.8, accuracy: 3000 } }),
  getCurrentPositionAsync: () => new Promise(() => undefined),
}));

const clinic = (id: string, lat: number) => ({
  id,
  name: `Clinic ${id}`,
  area: id,
  city: 'Pune',
  lat,
  lng: 73.8,
  hours: {},
  closures: [],
  services: ['grooming'],
});
const names = () => screen.getAllByText(/^Clinic /).map((text) => text.props.children);

async function openList(permission: object, isSwitchedOn = true) {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(isSwitchedOn);
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission as any);
  fakeApi({
    'GET /clinics': { items: [clinic('far', 28), clinic('next', 18.6), clinic('near', 18.51)] },
    'GET /availability/earliest': {
      items: ['far', 'next', 'near'].map((clinicId, turn) => ({
        clinicId,
        start: `2040-01-01T1${turn}:00:00+05:30`,
      })),
    },
  });
  await renderScreen(
    <ClinicList
      service={{ id: 'bath', category: 'grooming' } as any}
      lastUsedClinicId="next"
      onChoose={jest.fn()}
    />,
  );
  await screen.findAllByText(/^Earliest/);
}

test('a slow fix gives way to the last known one, and soonest keeps distant clinics last', async () => {
  await openList({ status: 'granted' });
  await screen.findByText(/location is approximate/);
  expect(names()).toEqual(['Clinic near', 'Clinic next', 'Clinic far']);
  expect(screen.getByLabelText(/^Clinic next.*Last used/)).toBeTruthy();
  await fireEvent.press(screen.getByText('Soonest first'));
  expect(names()).toEqual(['Clinic next', 'Clinic near', 'Clinic far']);
});

test.each([
  [{ status: 'denied', canAskAgain: true }, true, /Without your location/],
  [{ status: 'denied', canAskAgain: false }, true, /Open settings/],
  [{ status: 'granted' }, false, /Location is switched off/],
])(
  'without a position (%j, services on: %s) the list stays and says why',
  async (permission, isOn, words) => {
    await openList(permission, isOn);
    expect(await screen.findByText(words)).toBeTruthy();
    expect(names()).toHaveLength(3);
  },
);
