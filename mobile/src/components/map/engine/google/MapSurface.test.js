import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';
import { themes } from '../../../../theme';
import { MapSurface } from './MapSurface';
import { MapCircle } from './shapes';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasGoogleMapsKey: { android: true, ios: true } } } }));

const HOME = { lat: 35, lng: 135 };
const VIEW = { camera: { ...HOME, zoom: 15 }, frame: { width: 390, inset: { top: 0, bottom: 0 } } };

const mapWith = (radiusM) => (
  <ThemeProvider theme={themes.dark}>
    <MapSurface {...VIEW}>
      <MapCircle testID="spot" place={HOME} radiusM={radiusM} />
    </MapSurface>
  </ThemeProvider>
);

test('a resized circle keeps its new radius when the map returns to view', async () => {
  render(mapWith(200));
  await screen.findByTestId('spot');
  screen.rerender(mapWith(450));
  fireEvent(screen.getByTestId('google-map'), 'return');
  expect(screen.getByTestId('spot').props.radius).toBe(450);
});
