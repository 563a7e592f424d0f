import NativeSlider from '@react-native-community/slider';
import { useTheme } from 'styled-components/native';
import { TARGET } from '../../theme';

export function SliderTrack({ label, valueText, value, min, max, step, disabled, onChange }) {
  const { color } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      disabled={disabled}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={color.accent}
      maximumTrackTintColor={color.track}
      thumbTintColor={color.accent}
      style={{ height: TARGET }}
    />
  );
}
