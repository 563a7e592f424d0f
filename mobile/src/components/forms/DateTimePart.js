import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';
import { space } from '../../theme';
import { formatClock, localTime } from '../../utils/time';
import { ControlWell } from '../controls/ControlWell';
import { showFailure } from '../feedback/toast';
import { Tappable } from '../controls/Tappable';
import { Txt } from '../content/Txt';

/** The date or the time of a DateTimeField. iOS draws its own control, while Android offers only a dialog. */
export function DateTimePart({ mode, label, value, min, invalid, onPick, style }) {
  const { isDark, tones } = useTheme();
  const picker = {
    mode,
    value: value.toJSDate(),
    minimumDate: min?.toJSDate(),
    onValueChange: (event, date) => onPick(localTime(date)),
  };

  if (Platform.OS === 'ios') {
    return (
      <ControlWell $invalid={invalid} style={[{ alignItems: 'center' }, style]}>
        <DateTimePicker
          {...picker}
          display="compact"
          accessibilityLabel={label}
          themeVariant={isDark ? 'dark' : 'light'}
          accentColor={tones.accent.ink}
        />
      </ControlWell>
    );
  }

  const text = mode === 'date' ? value.toLocaleString(DateTime.DATE_MED_WITH_WEEKDAY) : formatClock(value);
  return (
    <Tappable
      aria-label={label}
      aria-valuetext={text}
      onPress={() => DateTimePickerAndroid.open({ ...picker, onError: showFailure })}
      style={style}
    >
      <ControlWell $invalid={invalid} style={{ paddingHorizontal: space.medium }}>
        <Txt>{text}</Txt>
      </ControlWell>
    </Tappable>
  );
}
