import { AccentFill } from '../../components/AccentFill';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';

const SIZE = 48;
const DISC = { width: SIZE, height: SIZE, borderRadius: SIZE / 2, alignItems: 'center', justifyContent: 'center' };

/** The composer's main action. */
export function RoundButton({ icon, label, ...props }) {
  return (
    <Tappable aria-label={label} style={{ borderRadius: DISC.borderRadius, userSelect: 'none' }} {...props}>
      <AccentFill style={DISC}>
        <Icon name={icon} size={22} tone="onAccent" />
      </AccentFill>
    </Tappable>
  );
}
