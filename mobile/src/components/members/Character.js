import { memo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { characterSvg } from '../../theme/characters';

/** A decorative figure: whatever holds it names the member. */
export const Character = memo(function Character({ character, color, mood, size = 48, style }) {
  return (
    <View aria-hidden style={style}>
      <SvgXml xml={characterSvg(character, color, mood)} width={size} height={size} />
    </View>
  );
});
