import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import { shareAsync } from 'expo-sharing';

import { NewRecordScreen } from './new-record-screen';
import { RecordScreen } from './record-screen';
import { RecordTimeline } from '@/components/records/record-timeline';
import { Button } from '@/components/ui/button';
import { endSession, useSessionStore } from '@/context/session';
import { useUploadRunner } from '@/hooks/use-upload-runner';
import { queryClient } from '@/services/api/query-client';
import { useDeleteAccount } from '@/services/session';
import { readQueue } from '@/services/upload-queue';
import { sendWaitingUploads } from '@/services/upload-sender';
import { fakeApi, Refusal } from '@/testing/fake-api';
import { disk } from '@/testing/fake-disk';
import { renderScreen, TEST_ACCOUNT } from '@/testing/render-screen';

jest.mock('expo-file-system', () => jest.requireActual('@/testing/fake-disk'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: false })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
// Every picture is a 48-megapixel portrait, and what it saves says how it was drawn.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate() {
      let size = { width: 6000, height: 8000 };
      const saveAsync = async ({ format }: any) => {
        jest
          .requireActual('@/testing/fake-disk')
          .disk.set('cache/drawn', `${format} ${JSON.stringify(size)}`);
        return { uri: 'cache/drawn' };
      };
      return {
        release() {},
        resize: (to: any) => (size = to),
        renderAsync: async () => ({ ...size, saveAsync, release() {} }),
      };
    },
  },
}));

const RECORDS = 'POST /pets/bruno/records';
async function press(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

const keptFiles = () =>
  [...disk].filter(([path]) => path.startsWith('documents/')).map(([, content]) => content);

function serve(replies: Record<string, unknown> = {}) {
  let uploads = 0;
  const seen = fakeApi({
    'GET /pets': { items: [{ id: 'bruno', name: 'Bruno' }] },
    'GET /pets/bruno/records': { items: [], nextCursor: null },
    'POST /media': () => ({ key: `key-${++uploads}` }),
    [RECORDS]: {},
    ...replies,
  });
  return (route: string) => seen.filter((request) => request.route === route);
}

function failsOnce(refusal: Refusal) {
  return jest.fn().mockRejectedValueOnce(refusal).mockResolvedValue({});
}

async function saveRecord() {
  fireEvent.changeText(screen.getByLabelText('Title'), 'Ear drops');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save record' })).toBeEnabled());
  await press('Save record');
  await waitFor(() => expect(router.back).toHaveBeenCalled());
}

/** Queues a record with one PDF, then closes the app and empties its cache. */
async function queueRecord() {
  serve();
  disk.set('cache/report', '%PDF-1.4');
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ assets: [{ uri: 'cache/report', name: 'report.pdf' }] } as any);
  renderScreen(<NewRecordScreen />);
  await press('Files');
  await screen.findByText('report.pdf');
  await saveRecord();
  screen.unmount();
  queryClient.clear();
  disk.delete('cache/report');
}

function App() {
  useUploadRunner();
  return <RecordTimeline petId="bruno" />;
}

const queueEmpties = () =>
  waitFor(async () => expect([await readQueue(TEST_ACCOUNT.accountId), keptFiles()]).toEqual([[], []]), {
    timeout: 20_000,
  });

beforeEach(async () => {
  jest.clearAllMocks();
  jest.mocked(useLocalSearchParams).mockReturnValue({ petId: 'bruno', id: 'record-1' });
  disk.clear();
  await AsyncStorage.clear();
});

test('a denied camera or gallery is explained, with a link to settings', async () => {
  serve();
  renderScreen(<NewRecordScreen />);
  await press('Camera');
  await screen.findByText('Camera access is off');
  await press('Gallery');
  await screen.findByText('Photo access is off');
  await press('Open settings');

  expect(openSettings).toHaveBeenCalled();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('a large HEIC photo is queued as a smaller JPEG, and a video is refused', async () => {
  serve();
  disk.set('cache/photo', '\0\0\0\x18ftypheic'.padEnd(11 * 2 ** 20)).set('cache/clip', '\0\0\0\x18ftypmp42');
  jest
    .mocked(ImagePicker.requestMediaLibraryPermissionsAsync)
    .mockResolvedValueOnce({ granted: true } as any);
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri: 'cache/photo' }, { uri: 'cache/clip' }] } as any);
  renderScreen(<NewRecordScreen />);
  await press('Gallery');
  await screen.findByText(/not a JPEG, PNG or PDF/);
  await saveRecord();

  expect(keptFiles()).toEqual(['jpeg {"height":3000}']);
  expect(await readQueue(TEST_ACCOUNT.accountId)).toMatchObject([{ files: [{ contentType: 'image/jpeg' }] }]);
});

test('the queue waits offline through a restart, then retries under one key without sending its file again', async () => {
  await queueRecord();
  const sent = serve({ [RECORDS]: failsOnce(new Refusal(503, 'unavailable', 'Try again.')) });
  onlineManager.setOnline(false);
  renderScreen(<App />);
  await screen.findByText('Will upload when you are back online');
  expect(sent('POST /media')).toEqual([]);

  act(() => onlineManager.setOnline(true));
  await queueEmpties();
  const [first, second] = sent(RECORDS);
  expect([sent('POST /media').length, sent(RECORDS).length]).toEqual([1, 2]);
  expect(second).toEqual(first);
  expect(first?.body).toMatchObject({ title: 'Ear drops', fileKeys: ['key-1'] });
});

test('a file that the server has cleaned up is sent again', async () => {
  await queueRecord();
  const sent = serve({ [RECORDS]: failsOnce(new Refusal(422, 'unknown_file', 'Upload it again.')) });
  renderScreen(<App />);
  await queueEmpties();
  expect(sent(RECORDS).map(({ body }) => body.fileKeys)).toEqual([['key-1'], ['key-2']]);
});

test('a permanent rejection says why, and waits for the owner to retry or discard', async () => {
  await queueRecord();
  const sent = serve({
    'POST /media': () => Promise.reject(new Refusal(422, 'limit_reached', 'At most 2 GB.')),
  });
  renderScreen(<App />);
  await screen.findByText('At most 2 GB.');
  await act(() => sendWaitingUploads(TEST_ACCOUNT.accountId));
  expect(sent('POST /media')).toHaveLength(1);

  await press('Retry Ear drops');
  await waitFor(() => expect(sent('POST /media')).toHaveLength(2));
  await press('Discard Ear drops');
  fireEvent.press(screen.getByLabelText('Discard'));
  await queueEmpties();
  expect(sent(RECORDS)).toEqual([]);
});

test('a queue outlives its sign-out, unseen and unsent by the next account', async () => {
  await queueRecord();
  const sent = serve();
  await endSession();
  renderScreen(<App />, { signedIn: false });
  act(() => useSessionStore.setState({ credentials: { token: 'other-token', accountId: 'owner-2' } }));
  await screen.findByText('No records yet');
  // As a round would that began before the sign-out.
  await act(() => sendWaitingUploads(TEST_ACCOUNT.accountId));
  expect([screen.queryByText('Ear drops'), sent('POST /media')]).toEqual([null, []]);

  act(() => useSessionStore.setState({ credentials: TEST_ACCOUNT }));
  await queueEmpties();
  expect(sent(RECORDS)).toMatchObject([{ headers: { Authorization: 'Bearer test-token' } }]);
});

test('deleting the account erases its queue', async () => {
  await queueRecord();
  serve({ 'DELETE /me': {} });
  const DeleteAccount = () => <Button label="Delete" onPress={useDeleteAccount().mutate} />;
  renderScreen(<DeleteAccount />);
  expect(keptFiles()).toEqual(['%PDF-1.4']);
  await press('Delete');
  await queueEmpties();
});

test('a PDF with a password says so, is shared under its title, and leaves the phone at sign-out', async () => {
  const files = [{ key: 'key-1', contentType: 'application/pdf' }];
  serve({
    'GET /records/record-1': {
      id: 'record-1',
      type: 'other',
      title: '../Lab: 1/2',
      date: '2027-01-02',
      files,
    },
    'GET /media/key-1': Uint8Array.from(Buffer.from('%PDF locked')).buffer,
  });
  renderScreen(<RecordScreen />);
  const reader = await waitFor(() => screen.UNSAFE_getByType('Pdf' as any));
  expect(disk.get(reader.props.source.uri)).toBe('%PDF locked');
  fireEvent(reader, 'error', new Error('Password required or incorrect password.'));
  await screen.findByText('This PDF needs a password');
  await press('Share');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [shared] = jest.mocked(shareAsync).mock.calls[0]!;
  expect([shared, disk.get(shared)]).toEqual(['cache/downloads/shared/Lab 1 2.pdf', '%PDF locked']);
  screen.unmount();
  await endSession();
  expect(disk.size).toBe(0);
});
