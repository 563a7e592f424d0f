import { styled } from 'styled-components/native';
import { corner } from '../../theme';

/** The outlined box around a date, a time or a choice. */
export const ControlWell = styled.View`
  min-height: 52px;
  justify-content: center;
  overflow: hidden;
  border-radius: ${corner.control}px;
  border-width: 1px;
  border-color: ${({ theme, $invalid }) => ($invalid ? theme.tones.danger.ink : theme.color.hairline)};
  background-color: ${({ theme }) => theme.color.frost};
`;
