import { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { useNow } from '../../hooks/useNow';
import { withAlpha } from '../../theme';
import { moodOf, presenceOf } from '../../utils/whereabouts';
import { Icon } from '../content/Icon';
import { MemberAvatar } from './MemberAvatar';

const MARKS = {
  live: { tone: 'good', icon: 'navigate' },
  stale: { tone: 'caution', icon: 'time' },
  hidden: { tone: 'neutral', icon: 'eye-off' },
};

const Mark = styled.View(({ theme, $size, $ground }) => ({
  position: 'absolute',
  right: -2,
  bottom: -2,
  width: $size,
  height: $size,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: $size / 2,
  borderWidth: 2,
  borderColor: theme.color.pane,
  backgroundColor: $ground,
}));

/** A member's avatar, which glows while their position is live, dozes when it is stale, and hides when they do. */
export function PresenceAvatar({ member, size }) {
  const { tones } = useTheme();
  const now = useNow();
  const presence = presenceOf(member, now);
  const mark = MARKS[presence];
  const markSize = Math.max(20, Math.round(size * 0.3));
  const halo = presence === 'live' && { boxShadow: `0 0 ${size / 3}px ${withAlpha(member.color, 0.45)}` };
  return (
    <View>
      <MemberAvatar member={member} mood={moodOf(member, now)} size={size} style={halo} />
      {mark && (
        <Mark $size={markSize} $ground={tones[mark.tone].fill}>
          <Icon name={mark.icon} size={markSize / 2} color={tones[mark.tone].onFill} />
        </Mark>
      )}
    </View>
  );
}
