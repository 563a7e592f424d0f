import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { App } from '../../../App';
import { thisPhone } from '../../../testing/phone';
import { startServer } from '../../../testing/server';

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

test('a pairing link gives a newly installed app its server and its member, and leads to the permission step', async () => {
  const [mum] = await server.createFamily('Mum');
  const { member } = (await mum.api.post('/members', { nickname: 'Mia', character: 2 })).data;
  const { link } = (await mum.api.post(`/members/${member.id}/pairing`, {})).data;
  render(<App />);
  await screen.findByText('Know they got there.');

  const url = `familyplanner://pair?${link.split('?')[1]}&server=${encodeURIComponent(server.url)}`;
  await act(() => Linking.addEventListener.mock.lastCall[1]({ url }));
  await screen.findByText('Are you Mia?');
  expect(phone.app.useSession.getState()).toMatchObject({ userId: null, serverUrl: '' });
  fireEvent.press(screen.getByRole('button', { name: 'Yes, that’s me' }));

  await screen.findByRole('button', { name: 'Share my location' });
  expect(phone.app.useSession.getState()).toMatchObject({ userId: member.id, serverUrl: server.url });
  const { user } = (await phone.app.http.get('/me')).data;
  expect(user).toMatchObject({
    shareLocation: false,
    deviceName: { ios: 'iPhone 15', android: 'Galaxy A54' }[Platform.OS],
  });
});
