import { Column, Inline } from '../layout/Layout';
import { SliderTrack } from './SliderTrack';
import { Txt } from '../content/Txt';

/** `valueText` is the value as people read it, such as "200 m". */
export function Slider({ label, valueText, value, min, max, step = 1, disabled, onChange, style }) {
  return (
    <Column $gap={0} style={style}>
      <Inline>
        <Txt variant="label" tone="soft" style={{ flex: 1 }}>
          {label}
        </Txt>
        <Txt variant="strong">{valueText}</Txt>
      </Inline>
      <SliderTrack {...{ label, valueText, value, min, max, step, disabled, onChange }} />
    </Column>
  );
}
