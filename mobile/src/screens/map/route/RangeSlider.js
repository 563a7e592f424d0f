import clamp from 'lodash/clamp';
import { useState } from 'react';
import { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { corner, TARGET } from '../../../theme';

const KEY_STEPS = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1, PageDown: -12, PageUp: 12 };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const GRIP_WIDTH = 14;

const Track = styled.View(({ theme }) => ({
  flex: 1,
  marginHorizontal: TARGET / 2,
  marginVertical: 5,
  borderRadius: 4,
  backgroundColor: theme.color.well,
}));

const Grip = styled.View(({ theme }) => ({
  width: GRIP_WIDTH,
  height: TARGET - 4,
  borderRadius: corner.round,
  borderWidth: 2,
  borderColor: theme.color.onAccent,
  backgroundColor: theme.color.accent,
}));

function Thumb({ label, valueText, value, max, share, onStep }) {
  function pressKey(event) {
    if (!KEY_STEPS[event.key]) return;
    event.preventDefault();
    onStep(KEY_STEPS[event.key]);
  }
  const place = { position: 'absolute', left: `${share * 100}%`, top: -5, marginLeft: -TARGET / 2 };
  return (
    <View
      accessible
      focusable
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
      onKeyDown={pressKey}
      style={[place, { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' }]}
    >
      <Grip />
    </View>
  );
}

/**
 * Two thumbs over a track of `max` steps, with its children drawn on the track. `value` is `[low, high]`, and `labels`
 * and `describe(step)` are what a screen reader says. A touch takes the nearer thumb, and `onDrag` is told when it
 * starts to move and when it ends.
 */
export function RangeSlider({ value, max, labels, describe, onChange, onDrag, children }) {
  const { accent } = useTheme().tones;
  const [width, setWidth] = useState(0);
  const [drag, setDrag] = useState(null);
  const [low, high] = value;
  const stepAt = (x) => ((x - TARGET / 2) / (width - TARGET)) * max;

  function move(thumb, to) {
    const step = thumb === 0 ? clamp(Math.round(to), 0, high - 1) : clamp(Math.round(to), low + 1, max);
    if (step !== value[thumb]) onChange(thumb === 0 ? [step, high] : [low, step]);
  }
  function grab({ nativeEvent: { locationX, pageX } }) {
    const thumb = stepAt(locationX) < (low + high) / 2 ? 0 : 1;
    setDrag({ thumb, left: pageX - locationX });
    move(thumb, stepAt(locationX));
    // Keeps a native parent from taking the touch.
    return true;
  }
  function slide({ nativeEvent: { pageX } }) {
    if (!drag) return;
    onDrag(true);
    move(drag.thumb, stepAt(pageX - drag.left));
  }
  const chosen = {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: `${(low / max) * 100}%`,
    right: `${(1 - high / max) * 100}%`,
  };

  return (
    <View
      testID="range-slider"
      style={{ height: TARGET, cursor: 'pointer', userSelect: 'none' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={slide}
      onResponderRelease={() => onDrag(false)}
      onResponderTerminate={() => onDrag(false)}
    >
      {/* With no touches of their own, so that each touch is measured from this view's edge. */}
      <Track style={{ pointerEvents: 'none' }}>
        <View style={[chosen, { backgroundColor: accent.wash, borderWidth: 1, borderColor: accent.edge }]} />
        {children}
        {value.map((step, thumb) => (
          <Thumb
            key={thumb}
            label={labels[thumb]}
            valueText={describe(step)}
            value={step}
            max={max}
            share={step / max}
            onStep={(steps) => move(thumb, step + steps)}
          />
        ))}
      </Track>
    </View>
  );
}
