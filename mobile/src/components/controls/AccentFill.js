import { LinearGradient } from 'expo-linear-gradient';
import { useTheme } from 'styled-components/native';

/** A view filled with the accent's diagonal gradient. */
export function AccentFill(props) {
  const { accentGradient } = useTheme();
  return <LinearGradient colors={accentGradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} {...props} />;
}
