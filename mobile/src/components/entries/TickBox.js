import { styled, useTheme } from 'styled-components/native';
import { TARGET } from '../../theme';
import { Icon } from '../content/Icon';
import { Tappable } from '../controls/Tappable';

const Box = styled.View(({ $shades, $checked }) => ({
  width: 26,
  height: 26,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: 8,
  borderWidth: 2,
  borderColor: $checked ? $shades.fill : $shades.ink,
  backgroundColor: $checked ? $shades.fill : 'transparent',
}));

const TAP_AREA = { minWidth: TARGET, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' };

export function TickBox({ label, color, checked, isDimmed, onPress, style }) {
  const shades = useTheme().memberShades(color);
  return (
    <Tappable role="checkbox" aria-label={label} aria-checked={checked} onPress={onPress} style={[TAP_AREA, style]}>
      <Box $shades={shades} $checked={checked} style={isDimmed && { opacity: 0.4 }}>
        {checked && <Icon name="checkmark" size={18} color={shades.onFill} />}
      </Box>
    </Tappable>
  );
}
