import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';
import { corner, font, space, useTextScale } from '../../theme';
import { ControlWell } from '../controls/ControlWell';
import { FieldFrame } from './FieldFrame';
import { Icon } from '../content/Icon';
import { Inline } from '../layout/Layout';
import { Tappable } from '../controls/Tappable';
import { Txt } from '../content/Txt';

const FACE = { minHeight: 50, paddingHorizontal: space.medium };

function Choices({ label, options, chosen, onChange }) {
  const { isDark, color } = useTheme();
  const textScale = useTextScale();
  const look = Platform.select({
    android: { color: color.ink },
    web: {
      ...FACE,
      paddingRight: space.xxlarge + space.xsmall,
      textOverflow: 'ellipsis',
      appearance: 'none',
      borderWidth: 0,
      borderRadius: corner.control,
      outlineOffset: -2,
      backgroundColor: color.pane,
      color: color.ink,
      colorScheme: isDark ? 'dark' : 'light',
      fontFamily: font.regular,
      fontSize: 16 * textScale,
    },
  });
  // Browsers and iOS hand back text, so positions stand in for values such as null.
  return (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={String(chosen)}
      onValueChange={(position) => onChange(options[position].value)}
      dropdownIconColor={color.inkSoft}
      itemStyle={{ color: color.ink }}
      style={look}
    >
      {options.map((option, position) => (
        <Picker.Item key={position} label={option.label} value={String(position)} />
      ))}
    </Picker>
  );
}

/** On iOS the picker is a tall wheel, so it unfolds only when asked for. */
function FoldedChoices(props) {
  const [isOpen, setOpen] = useState(false);
  const text = props.options[props.chosen]?.label;
  return (
    <>
      <Tappable aria-label={props.label} aria-valuetext={text} aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <Inline style={FACE}>
          <Txt style={{ flex: 1 }}>{text}</Txt>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} tone="soft" />
        </Inline>
      </Tappable>
      {isOpen && <Choices {...props} />}
    </>
  );
}

/** One of a few `options`, each `{value, label}`. */
export function SelectField({ label, options, value, onChange, error, hint, style }) {
  const Control = Platform.OS === 'ios' ? FoldedChoices : Choices;
  const chosen = options.findIndex((option) => option.value === value);
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <ControlWell $invalid={Boolean(error)}>
        <Control label={label} options={options} chosen={chosen} onChange={onChange} />
        {Platform.OS === 'web' && (
          <Icon
            name="chevron-down"
            size={18}
            tone="soft"
            style={{ position: 'absolute', right: space.medium, pointerEvents: 'none' }}
          />
        )}
      </ControlWell>
    </FieldFrame>
  );
}
