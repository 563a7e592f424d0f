import { styled } from 'styled-components/native';
import { corner, TARGET } from '../../theme';
import { Icon } from '../content/Icon';
import { Tappable } from './Tappable';

const Disc = styled(Tappable)`
  width: ${TARGET}px;
  height: ${TARGET}px;
  align-items: center;
  justify-content: center;
  border-radius: ${corner.round}px;
  border-width: 1px;
  border-color: ${({ theme, $plain }) => ($plain ? 'transparent' : theme.color.hairline)};
  background-color: ${({ theme, $plain }) => ($plain ? 'transparent' : theme.color.frost)};
`;

/** A round frosted button, or a bare icon if `plain`. `label` is what a screen reader says. */
export function IconButton({ icon, label, tone, color, plain, ...props }) {
  return (
    <Disc aria-label={label} $plain={plain} {...props}>
      <Icon name={icon} size={21} tone={tone} color={color} />
    </Disc>
  );
}
