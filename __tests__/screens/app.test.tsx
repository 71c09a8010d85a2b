import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { App } from '../../App';
import { addCopies, newBarcode, signUp, submitEdition } from '../support/collectors';
import { phoneStorage } from '../support/phoneStorage';

const server = { url: process.env.TEST_SERVER_URL };
const PATIENT = { timeout: 30_000 };
const see = (text) => screen.findByText(text, {}, PATIENT);
const tap = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }, PATIENT));
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENT), text);

async function signIn({ email, password }) {
  await type('E-mail', email);
  await type('Password', password);
  await tap('Sign in');
}

/** Holds a UPC-A in front of the camera for a few frames, in the form that this platform delivers. */
async function holdUp(code) {
  const [output] = phone.camera.outputs;
  const [{ sbs: runs }] = require('bwip-js').raw('upca', code);
  const bars = runs.flatMap((run, index) => Array(run * 3).fill(index % 2 ? 230 : 25));
  const row = [...Array(60).fill(230), ...bars, ...Array(60).fill(230)];
  const pixels = Uint8Array.from(
    Array(200)
      .fill([...row, 0, 0, 0])
      .flat(),
  );
  const frame = {
    width: row.length,
    height: 200,
    getPlanes: () => [{ bytesPerRow: row.length + 3, getPixelBuffer: () => pixels.buffer }],
    dispose: jest.fn(),
  };
  for (let count = 0; count < 6; count++) {
    await act(async () =>
      Platform.OS === 'ios'
        ? output.onObjectsScanned([{ value: `0${code}` }])
        : output.onFrame(frame),
    );
  }
  expect(frame.dispose).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 6);
}

test('a tape is scanned with one tick, graded, and is still there after a restart', async () => {
  const collector = await signUp(server);
  const { barcode } = await submitEdition(collector, { barcode: newBarcode() });
  const app = await render(<App />);
  await signIn(collector);
  await tap('Scan');
  await tap('Turn the torch on');
  expect(phone.camera.torchMode).toBe('on');
  await holdUp(barcode);
  await tap('Box 8', 'radio');
  expect([phone.ticks, phone.camera.isActive]).toEqual([['notificationSuccess'], false]);
  await tap('Label 6', 'radio');
  await tap('Save');
  await see(/^1 tape/);

  const stored = () => [...phoneStorage.values.values()].join();
  await waitFor(() => expect(stored()).toContain(barcode), PATIENT);
  const [{ password: token }] = phone.keychain.values();
  expect(stored()).not.toContain(token);
  await app.unmount();
  await render(<App />);
  expect(
    await screen.findByRole('button', { name: /Deathstalker.*7\.0/ }, PATIENT),
  ).toBeOnTheScreen();
});

test('a Bluetooth scanner works with no tap, and raises no keyboard', async () => {
  const collector = await signUp(server);
  const { barcode } = await submitEdition(collector, { barcode: newBarcode() });
  await render(<App />);
  await signIn(collector);
  await tap('Scan');
  const keys = await screen.findByTestId('hand scanner', { includeHiddenElements: true });
  expect(keys.props).toMatchObject({ autoFocus: true, showSoftInputOnFocus: false });
  await act(async () => keys.props.onSubmitEditing({ nativeEvent: { text: barcode } }));
  await see('Add Copy');
});

test('a denied camera leads to the phone’s settings', async () => {
  phone.permission = 'denied';
  await render(<App />);
  await signIn(await signUp(server));
  await tap('Scan');
  await tap('Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('Sign in shows a wrong password, and no connection to a changed server', async () => {
  await render(<App />);
  await signIn({ ...(await signUp(server)), password: 'not the password' });
  await see(/Wrong password/);
  await tap(/^Server/);
  await type('Server address', 'http://127.0.0.1:9/app/');
  await tap('Use this server');
  await see('http://127.0.0.1:9');
  await tap('Sign in');
  expect(await see(/No connection/)).toBeOnTheScreen();
});

test('a screen reader reorders the Top 10', async () => {
  const collector = await signUp(server);
  const [first, second] = await addCopies(collector, ['Krull', 'Alien']);
  await collector.put('/top10', { copy_ids: [first.id] });
  await render(<App />);
  await signIn(collector);
  await tap(/Alien/);
  await tap('Add to Top 10');
  const row = await screen.findByLabelText(/^2\. Alien/, {}, PATIENT);
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'up' } });
  await tap('Save');
  await waitFor(
    async () =>
      expect(await collector.all(`/users/${collector.id}/top10`)).toMatchObject([
        { copy: { id: second.id } },
        { copy: { id: first.id } },
      ]),
    PATIENT,
  );
});

test('what was typed outlives an ended session', async () => {
  const collector = await signUp(server);
  await addCopies(collector, ['Krull']);
  await render(<App />);
  await signIn(collector);
  await tap(/Krull/);
  await type('Notes', 'Half a thought');
  const password = 'another password';
  await collector.post('/account/password', { current_password: collector.password, password });
  await tap('Save');
  await see('Your session has ended');
  expect(screen.queryByLabelText('Notes')).toBeNull();
  await signIn({ ...collector, password });
  expect(await screen.findByDisplayValue('Half a thought', {}, PATIENT)).toBeOnTheScreen();
});
