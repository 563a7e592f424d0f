import { styled, useTheme } from 'styled-components/native';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { corner, space } from '../../theme';
import { AccentFill } from './AccentFill';
import { Icon } from '../content/Icon';
import { Tappable } from './Tappable';

const SIZE = 58;

/** The room to leave at the end of a list, on top of the bottom clearance, so that its last row clears the button. */
export const FAB_CLEARANCE = SIZE + space.large;

const Disc = styled(AccentFill)`
  width: ${SIZE}px;
  height: ${SIZE}px;
  align-items: center;
  justify-content: center;
  border-radius: ${corner.round}px;
`;

/** The screen's main action. Give it to Screen as `fab`. */
export function Fab({ icon = 'add', label, ...props }) {
  const { lift } = useTheme();
  const bottom = useBottomClearance();
  const place = {
    position: 'absolute',
    right: space.large,
    bottom,
    borderRadius: corner.round,
    boxShadow: lift.strong,
  };
  return (
    <Tappable aria-label={label} style={place} {...props}>
      <Disc>
        <Icon name={icon} size={28} tone="onAccent" />
      </Disc>
    </Tappable>
  );
}
