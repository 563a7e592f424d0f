import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';
import { AppName } from '../components/content/AppName';
import { COLUMN_WIDTH, space, withAlpha } from '../theme';

const ROOM_FOR_NAME = 240;

/** What fills a wide window on both sides of the app's column. */
export function WindowBackdrop() {
  const { accentGradient } = useTheme();
  const margin = (useWindowDimensions().width - COLUMN_WIDTH) / 2;
  const [purple, blue] = accentGradient;
  return (
    <LinearGradient
      aria-hidden
      colors={[withAlpha(purple, 0.28), withAlpha(purple, 0.05), withAlpha(blue, 0.22)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { padding: space.xlarge }]}
    >
      {margin >= ROOM_FOR_NAME && <AppName />}
    </LinearGradient>
  );
}
