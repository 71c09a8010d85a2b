import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Linking, PermissionsAndroid, Platform } from 'react-native';
import { App } from '../../App';
import { addCopies, newBarcode, signUp, submitEdition } from '../support/collectors';
import { phoneStorage } from '../support/phoneStorage';
import { install, PATIENT, see, server, signIn, tap, type, until } from '../support/phoneApp';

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
  const app = await install(collector);
  await tap('Scan');
  await tap('Turn the torch on');
  expect(phone.torch).toBe('on');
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
  await install(collector);
  await tap('Scan');
  const keys = await screen.findByTestId('hand scanner', { includeHiddenElements: true });
  expect(keys.props).toMatchObject({ autoFocus: true, showSoftInputOnFocus: false });
  // Each code begins before the last is handled, so the phone ignores any attempt to clear the field.
  let text = '';
  const scan = (code) =>
    fireEvent(keys, 'submitEditing', { nativeEvent: { text: (text += code) } });
  const unknown = newBarcode();
  await scan(unknown);
  await scan(unknown);
  await see(unknown);
  await tap('Drop the barcode');
  await scan(barcode);
  await see('Add Copy');
});

test('one pasted invitation fills in the server and the code', async () => {
  await render(<App />);
  await type('Server address', `${server.url}/app/sign-up?invite_code=AB12-CD34`);
  await tap('Use this server');
  await see('I accept the community rules');
  await until(() => expect(screen.getByLabelText('Invitation code').props.value).toBe('AB12-CD34'));
  await tap('Back');
  await see(server.url);
});

test('a camera that fails says so, and the torch is lit again after a sheet', async () => {
  phone.isCameraBroken = true;
  await install(await signUp(server));
  await tap('Scan');
  await see(/could not be started/);
  phone.isCameraBroken = false;
  await tap('Try again');
  await tap('Turn the torch on');
  await tap('Type the code');
  await until(() => expect(phone.torch).toBe('off'));
  await tap('Close');
  await until(() => expect(phone.torch).toBe('on'));
});

test('a denied camera leads to the phone’s settings', async () => {
  phone.permission = 'denied';
  await install(await signUp(server));
  await tap('Scan');
  await tap('Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('Sign in shows a wrong password, and no connection to a changed server', async () => {
  await install({ ...(await signUp(server)), password: 'not the password' });
  await see(/Wrong password/);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.join()).toContain(
    'Wrong password',
  );
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(37);
  const ask = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  await tap(/^Server/);
  await type('Server address', 'http://127.0.0.1:9/app/');
  await tap('Use this server');
  await see('http://127.0.0.1:9');
  await tap('Sign in');
  await see(/No connection/);
  expect(ask.mock.calls).toEqual(
    Platform.OS === 'android' ? [['android.permission.ACCESS_LOCAL_NETWORK']] : [],
  );
});

test('a screen reader reorders the Top 10', async () => {
  const collector = await signUp(server);
  const [first, second] = await addCopies(collector, ['Krull', 'Alien']);
  await collector.put('/top10', { copy_ids: [first.id] });
  await install(collector);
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
  await install(collector);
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
