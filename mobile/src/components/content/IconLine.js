import { useTextScale } from '../../theme';
import { Icon } from './Icon';
import { Inline } from '../layout/Layout';
import { Txt } from './Txt';

/** A short fact in small text, after its icon. Other props go to the text. */
export function IconLine({ icon, tone = 'soft', color, ...props }) {
  const scale = useTextScale();
  return (
    <Inline $gap={5} style={{ alignItems: 'flex-start', flexShrink: 1, maxWidth: '100%' }}>
      <Icon name={icon} size={15 * scale} tone={tone} color={color} style={{ marginTop: scale }} />
      <Txt variant="caption" tone={tone} color={color} style={{ flexShrink: 1 }} {...props} />
    </Inline>
  );
}
