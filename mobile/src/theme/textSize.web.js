import { StyleSheet } from 'react-native';
import { MAX_TEXT_SCALE } from './scales';

// react-native-web sets type in pixels, which ignore the browser's text size. The root element's size follows it.
const USUAL_ROOT_SIZE = 16;
const browserScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE;

export function growingText(style, maxScale = MAX_TEXT_SCALE) {
  const scale = Math.min(browserScale, maxScale);
  if (scale === 1) return { style };
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return { style: [style, { fontSize: fontSize * scale }, lineHeight && { lineHeight: lineHeight * scale }] };
}

export const useTextScale = () => Math.min(browserScale, MAX_TEXT_SCALE);
