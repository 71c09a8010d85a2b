import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';

export const server = { url: process.env.TEST_SERVER_URL };
export const PATIENT = { timeout: 30_000 };
export const see = (text) => screen.findAllByText(text, {}, PATIENT).then(([first]) => first);
export const until = (check) => waitFor(check, PATIENT);
/** While a field has the focus, a scroll view takes the first tap to leave it, unless it is told not to. */
function requireReachable(element) {
  const hasField = screen.container.queryAll(({ type }) => type === 'TextInput').length > 0;
  for (let above = element; hasField && above; above = above.parent)
    if (above.type === 'RCTScrollView' && !above.props.keyboardShouldPersistTaps)
      throw new Error('A scroll view would swallow this tap');
  return element;
}

export const tap = async (name, role = 'button') =>
  fireEvent.press(requireReachable((await screen.findAllByRole(role, { name }, PATIENT)).at(-1)));
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENT), text);

export async function signIn({ email, password }) {
  await type('E-mail', email);
  await type('Password', password);
  await tap('Sign in');
}

/** Opens a newly installed app, which has to be told its server. */
export async function install(account) {
  const app = await render(<App />);
  await type('Server address', `${server.url}/app/`);
  await tap('Use this server');
  await signIn(account);
  return app;
}
