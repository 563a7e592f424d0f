import { styled, useTheme } from 'styled-components/native';
import { corner, space, TARGET, useTextScale } from '../../theme';
import { Icon } from '../content/Icon';
import { Tappable } from './Tappable';
import { Txt } from '../content/Txt';

const Face = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: ${({ $small }) => ($small ? 24 : 36)}px;
  padding: 2px ${({ $small }) => ($small ? space.small : space.medium)}px;
  border-radius: ${corner.round}px;
  border-width: 1px;
  flex-shrink: 1;
`;

const TAP_AREA = { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%', justifyContent: 'center' };

/**
 * With `onPress`, a filter or choice that may be `selected`; without, a small tag.
 * It wears a member's `color` or a `tone`, and starts with an `icon` or any `leading` element.
 */
export function Pill({ label, icon, leading, color, tone, selected, onPress, maxFontSizeMultiplier, style, ...props }) {
  const theme = useTheme();
  const scale = Math.min(useTextScale(), maxFontSizeMultiplier ?? Infinity);
  const shades = color ? theme.memberShades(color) : theme.tones[tone ?? (selected ? 'accent' : 'neutral')];
  const isTinted = selected ?? Boolean(color || tone);
  const ink = isTinted ? shades.ink : theme.color.inkSoft;
  const look = isTinted
    ? { backgroundColor: shades.wash, borderColor: selected ? shades.fill : shades.edge }
    : { backgroundColor: theme.color.frost, borderColor: theme.color.hairline };

  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={(onPress ? 16 : 13) * scale} color={ink} />}
      <Txt
        variant={onPress ? 'caption' : 'tiny'}
        weight="semibold"
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={{ flexShrink: 1 }}
      >
        {label}
      </Txt>
    </>
  );

  if (!onPress) {
    return (
      <Face $small style={[look, style]} {...props}>
        {content}
      </Face>
    );
  }
  const state = selected === undefined ? {} : { role: 'checkbox', 'aria-checked': selected };
  return (
    <Tappable aria-label={label} onPress={onPress} style={[TAP_AREA, style]} {...state} {...props}>
      <Face style={look}>{content}</Face>
    </Tappable>
  );
}
