import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const RIBBONS = 'M20 42 14 61l9-3 6 6 3-16zM44 42l6 19-9-3-6 6-3-16z';

// Each fits the middle of a disc centred on 32, 28.
const EMBLEMS = {
  points50:
    'M30.6 41V31.5c-6.4.3-10.1-3.2-10.1-9.5 5.9-.4 9.7 2 10.9 6 .5-6.9 4.7-10.6 12.6-10 .3 7.5-3.4 11.3-10.6 11.7V41z',
  points200: 'm32 14.5 4 8.6 9.3 1.1-6.9 6.4 1.8 9.3-8.2-4.6-8.2 4.6 1.8-9.3-6.9-6.4 9.3-1.1z',
  points500:
    'M32 13c4.6 3.6 6.3 9 5.7 15.5L42 33v4.5L36.3 35h-8.6L22 37.5V33l4.3-4.5C25.7 22 27.4 16.6 32 13zm0 7.5a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5zM29 37h6l-3 6z',
  points1000:
    'M25 16h14v2.5h5.5c0 6-2.5 9-6.6 9.6-1 1.8-2.4 2.9-4.4 3.4V36H38v4H26v-4h4.5v-4.5c-2-.5-3.4-1.6-4.4-3.4-4.1-.6-6.6-3.6-6.6-9.6H25zm-2.7 5c.4 2.1 1.3 3.4 2.7 4v-4zM39 21v4c1.4-.6 2.3-1.9 2.7-4z',
  points2000: 'm19.5 20 6.8 6L32 15.5 37.7 26l6.8-6-2.8 14H22.3zm3 16h19v3.5h-19z',
};

/** A badge in its holder's `color`, or in outline if there is none. Whatever holds it names it. */
export function Medal({ badgeCode, color, size = 48 }) {
  const theme = useTheme();
  const { fill, onFill, ink, wash } = theme.memberShades(color);
  const { pane, track } = theme.color;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path d={RIBBONS} fill={color ? ink : track} opacity={color ? 0.6 : 0.35} />
        <Circle cx={32} cy={28} r={25} fill={color ? fill : pane} stroke={color ? wash : track} strokeWidth={1.5} />
        {color && <Circle cx={32} cy={28} r={20.5} fill="none" stroke={onFill} strokeOpacity={0.3} strokeWidth={1.2} />}
        <Path d={EMBLEMS[badgeCode]} fill={color ? onFill : track} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
