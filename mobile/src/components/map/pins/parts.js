import { styled } from 'styled-components/native';
import { corner, space } from '../../../theme';
import { mapColorsIn } from '../../../theme/mapColors';
import { Txt } from '../../content/Txt';
import { TAG_WIDTH } from '../layout';

export const shadowIn = (theme) => `0 2px 5px ${mapColorsIn(theme).shadow}`;

/** A pin's parts one above another, with room for their shadows. */
export const Upright = styled.View({ alignItems: 'center', paddingTop: space.xsmall });

/** A small label on the map, outlined in `$edge`. */
export const Tag = styled.View(({ theme, $edge, $ground }) => ({
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.xsmall,
  maxWidth: TAG_WIDTH.long,
  paddingVertical: 3,
  paddingHorizontal: space.small,
  borderRadius: corner.round,
  borderWidth: 1,
  borderColor: $edge ?? theme.color.hairline,
  backgroundColor: $ground ?? theme.color.pane,
}));

/** Text on a map cannot reflow, so it grows only a little with the system's text size. */
export const TagText = ({ keepsWhole, ...props }) => (
  <Txt
    variant="tiny"
    numberOfLines={1}
    maxFontSizeMultiplier={1.2}
    style={{ flexShrink: keepsWhole ? 0 : 1, maxWidth: '100%' }}
    {...props}
  />
);

/** The tip that stands on the place. */
export const Tip = styled.View(({ $color }) => ({
  marginTop: -2,
  borderLeftWidth: 7,
  borderRightWidth: 7,
  borderTopWidth: 9,
  borderLeftColor: 'transparent',
  borderRightColor: 'transparent',
  borderTopColor: $color,
}));

/** One stripe for each colour. */
export const Stripes = styled.View({ flexDirection: 'row', height: 4, borderRadius: 2, overflow: 'hidden' });
export const Stripe = styled.View(({ $color }) => ({ flex: 1, backgroundColor: $color }));
