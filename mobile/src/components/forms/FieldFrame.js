import { Column } from '../layout/Layout';
import { Txt } from '../content/Txt';

/** A form control's label above it, and its error or hint below. */
export function FieldFrame({ label, error, hint, style, children }) {
  return (
    <Column $gap={6} style={style}>
      {label ? (
        <Txt variant="label" tone="soft">
          {label}
        </Txt>
      ) : null}
      {children}
      {error ? (
        <Txt variant="caption" tone="danger" role="alert">
          {error}
        </Txt>
      ) : null}
      {hint && !error ? (
        <Txt variant="caption" tone="soft">
          {hint}
        </Txt>
      ) : null}
    </Column>
  );
}
