import { useWindowDimensions } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { MemberAvatar } from '../../components/members/MemberAvatar';

const Ripple = styled.View(({ $size, $shades }) => ({
  width: $size,
  height: $size,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: $size / 2,
  borderWidth: 1,
  borderColor: $shades.edge,
  backgroundColor: $shades.wash,
}));

/** A member at the centre of circles in their colour, as their family will see them on the map. */
export function Ripples({ member }) {
  const shades = useTheme().memberShades(member?.color);
  const size = useWindowDimensions().height < 700 ? 104 : 184;
  return (
    <Ripple aria-hidden $size={size} $shades={shades}>
      <Ripple $size={size * 0.76} $shades={shades}>
        <MemberAvatar member={member} size={size * 0.52} />
      </Ripple>
    </Ripple>
  );
}
