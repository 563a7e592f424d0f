import Ionicons from '@expo/vector-icons/Ionicons';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import '../../i18n';
import { themes } from '../../theme';
import { CallButton, DirectionsButton, TextButton } from './ContactButtons';

beforeAll(() => Ionicons.loadFont());

test("each button opens the phone's own app, and one with nothing to open is left out", () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const mum = { nickname: 'Mum', phoneNumber: '+44 (7700) 900-123' };
  render(
    <ThemeProvider theme={themes.dark}>
      <CallButton member={mum} />
      <CallButton member={{ nickname: 'Kid', phoneNumber: null }} />
      <TextButton member={mum} body="Here & now" />
      <DirectionsButton to={{ lat: 35.5, lng: -1.25 }} />
      <DirectionsButton to={null} />
    </ThemeProvider>,
  );
  screen.getAllByRole('button').forEach((button) => fireEvent.press(button));
  expect(openURL.mock.calls.map(([url]) => url)).toEqual(
    Platform.select({
      ios: ['tel:+447700900123', 'sms:+447700900123&body=Here%20%26%20now', 'maps://?daddr=35.5,-1.25'],
      android: ['tel:+447700900123', 'sms:+447700900123?body=Here%20%26%20now', 'geo:35.5,-1.25?q=35.5,-1.25'],
    }),
  );
});
