import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE } from './scales';

/** Props for a `Text` or `TextInput` whose `style` grows with the user's text size, up to `maxScale` times. */
export const growingText = (style, maxScale = MAX_TEXT_SCALE) => ({ style, maxFontSizeMultiplier: maxScale });

/** How many times larger than usual text is drawn, for layouts that must make room. */
export const useTextScale = () => Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
