import { styled, useTheme } from 'styled-components/native';
import { Character } from './Character';
import { Icon } from '../content/Icon';

const Ring = styled.View(({ theme, $size, $shades }) => ({
  width: $size,
  height: $size,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: $size / 2,
  borderWidth: $size < 32 ? 1 : 2,
  borderColor: $shades.fill,
  // A pale figure would be lost on a pale wash of its own colour.
  backgroundColor: theme.isDark ? $shades.wash : theme.color.pane,
}));

/** A member's character in a ring of their colour. With no `member` (one who has left), a grey figure. */
export function MemberAvatar({ member, mood, size = 40, style }) {
  const shades = useTheme().memberShades(member?.color);
  return (
    <Ring $size={size} $shades={shades} style={style}>
      {member ? (
        <Character character={member.character} color={shades.fill} mood={mood} size={size * 0.78} />
      ) : (
        <Icon name="person" size={size / 2} tone="soft" />
      )}
    </Ring>
  );
}
