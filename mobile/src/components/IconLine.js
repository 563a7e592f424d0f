import { Icon } from './Icon';
import { Inline } from './Layout';
import { Txt } from './Txt';

/** A short fact in small text, after its icon. */
export function IconLine({ icon, tone = 'soft', color, children }) {
  return (
    <Inline $gap={5} style={{ alignItems: 'flex-start', flexShrink: 1 }}>
      <Icon name={icon} size={15} tone={tone} color={color} style={{ marginTop: 1 }} />
      <Txt variant="caption" tone={tone} color={color} style={{ flexShrink: 1 }}>
        {children}
      </Txt>
    </Inline>
  );
}
