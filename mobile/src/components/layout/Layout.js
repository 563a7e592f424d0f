import { styled } from 'styled-components/native';
import { space } from '../../theme';

/** Children one under another, `$gap` apart. With `$grow`, it takes the rest of an Inline. */
export const Column = styled.View(({ $gap = space.medium, $grow }) => ({ gap: $gap, ...($grow && { flex: 1 }) }));

/** Children side by side and centred, `$gap` apart. With `$wrap`, they go on to more lines. */
export const Inline = styled.View(({ $gap = space.small, $wrap }) => ({
  flexDirection: 'row',
  alignItems: 'center',
  flexWrap: $wrap ? 'wrap' : 'nowrap',
  gap: $gap,
}));
