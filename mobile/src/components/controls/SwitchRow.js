import { styled } from 'styled-components/native';
import { corner } from '../../theme';
import { ListRow } from '../layout/ListRow';

// Drawn, since the whole row is the switch: the platform's own would be a second control nested inside it.
const Track = styled.View`
  width: 48px;
  padding: 3px;
  align-items: ${({ $on }) => ($on ? 'flex-end' : 'flex-start')};
  border-radius: ${corner.round}px;
  background-color: ${({ theme, $on }) => ($on ? theme.color.accent : theme.color.track)};
`;

const Thumb = styled.View`
  width: 22px;
  height: 22px;
  border-radius: ${corner.round}px;
  background-color: ${({ theme }) => theme.color.onAccent};
`;

/** A ListRow that switches `value` wherever it is tapped. */
export function SwitchRow({ value, onValueChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={Boolean(value)}
      onPress={() => onValueChange(!value)}
      trailing={
        <Track $on={value}>
          <Thumb />
        </Track>
      }
      {...props}
    />
  );
}
