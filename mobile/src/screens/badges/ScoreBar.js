import { useTheme } from 'styled-components/native';
import { Meter } from '../../components/feedback/Meter';

/** Points in a member's `color`. The track is neutral, since a tinted one with no points on it looks full. */
export function ScoreBar({ color, ...props }) {
  const theme = useTheme();
  return <Meter {...props} color={theme.memberShades(color).fill} style={{ backgroundColor: theme.color.hairline }} />;
}
