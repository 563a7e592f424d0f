import { styled, useTheme } from 'styled-components/native';
import { Icon } from './Icon';

const Tile = styled.View(({ $size, $ground }) => ({
  width: $size,
  height: $size,
  borderRadius: $size * 0.3,
  alignItems: 'center',
  justifyContent: 'center',
  backgroundColor: $ground,
}));

/** An icon on a tinted square, in a `tone` or any `color`. */
export function IconTile({ icon, tone = 'accent', color, size = 36 }) {
  const theme = useTheme();
  const { wash, ink } = color ? theme.memberShades(color) : theme.tones[tone];
  return (
    <Tile $size={size} $ground={wash}>
      <Icon name={icon} size={size / 2} color={ink} />
    </Tile>
  );
}
