import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { corner, font, growingText, space } from '../../theme';
import { FieldFrame } from './FieldFrame';
import { Icon } from '../content/Icon';
import { IconButton } from '../controls/IconButton';
import { BottomSheetTextInput } from '../gestures';
import { InsideSheet } from '../layout/SheetPanel';

const Well = styled.View`
  flex-direction: row;
  align-items: center;
  border-radius: ${corner.control}px;
  border-width: 1px;
  border-color: ${({ theme, $tone }) => ($tone ? theme.tones[$tone].ink : theme.color.hairline)};
  background-color: ${({ theme }) => theme.color.frost};
`;

const INPUT = {
  flex: 1,
  minWidth: 0,
  minHeight: 50,
  paddingHorizontal: space.medium,
  paddingVertical: space.medium,
  fontFamily: font.regular,
  // Safari zooms the page to any smaller input.
  fontSize: 16,
  // The well's outline shows the focus.
  outlineWidth: 0,
  outlineStyle: 'solid',
};

/** A labelled text input. Other props, and `ref`, go to the input. A `secret` gets a show-and-hide button. */
export function LabelledInput({
  label,
  error,
  hint,
  icon,
  secret,
  trailing,
  onFocus,
  onBlur,
  style,
  inputStyle,
  maxFontSizeMultiplier,
  ...props
}) {
  const { t } = useTranslation();
  const { color, isDark } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  // The sheet's own input lifts it above a phone's keyboard.
  const Input = useContext(InsideSheet) ? BottomSheetTextInput : TextInput;

  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <Well $tone={error ? 'danger' : isFocused && 'accent'}>
        {icon && <Icon name={icon} size={18} tone="soft" style={{ marginLeft: space.medium }} />}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={color.inkSoft}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          secureTextEntry={secret && !isRevealed}
          {...growingText(
            [INPUT, { color: color.ink }, props.multiline && { minHeight: 96, textAlignVertical: 'top' }, inputStyle],
            maxFontSizeMultiplier,
          )}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {secret && (
          <IconButton
            plain
            tone="soft"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </Well>
    </FieldFrame>
  );
}
