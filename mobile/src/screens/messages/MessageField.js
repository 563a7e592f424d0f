import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { Txt } from '../../components/content/Txt';
import { corner, font, growingText, space } from '../../theme';

const Well = styled.View`
  flex: 1;
  flex-direction: row;
  align-items: flex-end;
  padding-right: 2px;
  border-radius: ${corner.large}px;
  border-width: 1px;
  border-color: ${({ theme, $tone }) => ($tone ? theme.tones[$tone].ink : theme.color.hairline)};
  background-color: ${({ theme }) => theme.color.frost};
`;

const LETTERING = {
  paddingLeft: space.large,
  // Android gives a field padding of its own on any side left unsaid, and it would then wrap unlike its copy.
  paddingRight: 0,
  paddingTop: space.medium,
  paddingBottom: space.medium,
  fontFamily: font.regular,
  // Safari zooms the page to any smaller input.
  fontSize: 16,
  lineHeight: 22,
};

const OVER_THE_COPY = {
  position: 'absolute',
  inset: 0,
  textAlignVertical: 'top',
  outlineStyle: 'solid',
  outlineWidth: 0,
};

/** Grows with its text up to about five lines. `trailing` stands inside it, at the end. */
export function MessageField({ value, invalid, trailing, ...props }) {
  const { t } = useTranslation();
  const { color, isDark } = useTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <Well $tone={invalid ? 'danger' : isFocused && 'accent'}>
      <View style={{ flex: 1, maxHeight: 134, overflow: 'hidden' }}>
        {/* A browser's text area does not grow by itself, so an unseen copy of the text gives it its height. */}
        <Txt aria-hidden style={[LETTERING, { opacity: 0 }]}>
          {value}{' '}
        </Txt>
        <TextInput
          multiline
          aria-label={t('messages.field')}
          aria-invalid={invalid}
          value={value}
          placeholder={t('messages.field')}
          placeholderTextColor={color.inkSoft}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...growingText([LETTERING, OVER_THE_COPY, { color: color.ink }])}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          {...props}
        />
      </View>
      {trailing}
    </Well>
  );
}
