import { Txt } from '../content/Txt';

export function SectionLabel(props) {
  return <Txt variant="label" tone="soft" role="heading" aria-level={2} {...props} />;
}
