// One import a weight: the package's index would bundle all eighteen.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

const FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_800ExtraBold, ...Ionicons.font };

/** Whether the first screen may be drawn. With a font that failed to load, the system's stands in. */
export function useAppFonts() {
  const [areLoaded, error] = useFonts(FILES);
  return areLoaded || Boolean(error);
}
