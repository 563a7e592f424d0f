import { styled } from 'styled-components/native';
import { corner, space } from '../../theme';
import { Txt } from '../content/Txt';

const Bubble = styled.View`
  min-width: 18px;
  padding: 2px ${space.xsmall}px;
  align-items: center;
  border-radius: ${corner.round}px;
  background-color: ${({ theme }) => theme.color.alertDot};
`;

/** A number of unread things; nothing for none. Screen readers skip it, so put the count in its control's label. */
export function CountBadge({ count, style }) {
  if (!count) return null;
  return (
    <Bubble aria-hidden style={style}>
      <Txt variant="tiny" tone="onAccent" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Txt>
    </Bubble>
  );
}
