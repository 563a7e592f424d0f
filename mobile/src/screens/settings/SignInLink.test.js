import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../../App';
import { thisPhone } from '../../../testing/phone';
import { PASSWORD, startServer } from '../../../testing/server';

let server, phone;

beforeAll(async () => {
  // A real server answers when it likes, so its updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = await startServer();
  phone = await thisPhone(server);
});
afterAll(() => {
  phone.close();
  return server.stop();
});

const openLink = (query) =>
  act(() =>
    Linking.addEventListener.mock.lastCall[1]({ url: `familyplanner://sign-in-link?${new URLSearchParams(query)}` }),
  );

test('a link opens a newly installed app, names its server, and signs in there only once the user agrees', async () => {
  const [mum] = await server.createFamily('Mum');
  await mum.api.post('/auth/link', { email: mum.email });
  const folder = path.join(server.dataDir, 'mail');
  const [, token] = /token=(\S+)/.exec(readFileSync(path.join(folder, readdirSync(folder)[0]), 'utf8'));
  render(<App />);
  await screen.findByText('Know they got there.');

  await openLink({ token, server: 'not an address' });
  await screen.findByText('This link does not work');

  await openLink({ token, server: server.url });
  await screen.findByText(mum.email);
  await screen.findByText(server.url);
  expect(phone.app.useSession.getState()).toMatchObject({ userId: null, serverUrl: '' });
  fireEvent.changeText(screen.getByLabelText('Current password'), PASSWORD);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  await screen.findByText('Invite your family');
  expect(phone.app.useSession.getState()).toMatchObject({ userId: mum.id, serverUrl: server.url });
});
