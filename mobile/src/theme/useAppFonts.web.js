import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { Asset } from 'expo-asset';
import { useEffect, useState } from 'react';
import { logFailure } from '../utils/logFailure';

const WHOLE_FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_800ExtraBold };
const LATIN = 'U+0-FF, U+2000-206F, U+20AC';
const BEYOND_LATIN = 'U+100-1FFF, U+2070-20AB, U+20AD-22FF';

/** One small file has every weight of the Latin letters. A browser fetches a whole font only to show other letters. */
function loadInter([family, whole]) {
  const [weight] = family.match(/\d+/);
  const face = (file, unicodeRange) =>
    new FontFace(family, `url("${Asset.fromModule(file).uri}")`, { weight, unicodeRange, display: 'swap' });
  document.fonts.add(face(latin, LATIN)).add(face(whole, BEYOND_LATIN));
  return document.fonts.load(`16px ${family}`);
}

/** Whether the first screen may be drawn. With a font that failed to load, the system's stands in. */
export function useAppFonts() {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    Promise.all([...Object.entries(WHOLE_FONTS).map(loadInter), Ionicons.loadFont()])
      .catch(logFailure('load the fonts'))
      .then(() => setReady(true));
  }, []);
  return isReady;
}
