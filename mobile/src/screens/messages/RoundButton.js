import { AccentFill } from '../../components/controls/AccentFill';
import { Icon } from '../../components/content/Icon';
import { Tappable } from '../../components/controls/Tappable';

const SIZE = 48;
const DISC = { width: SIZE, height: SIZE, borderRadius: SIZE / 2, alignItems: 'center', justifyContent: 'center' };
// A phone's browser would take a hold for selecting text, and a slide for scrolling.
const HOLDABLE = { borderRadius: DISC.borderRadius, userSelect: 'none', touchAction: 'none' };

/** The composer's main action. */
export function RoundButton({ icon, label, ...props }) {
  return (
    <Tappable aria-label={label} style={HOLDABLE} {...props}>
      <AccentFill style={DISC}>
        <Icon name={icon} size={22} tone="onAccent" />
      </AccentFill>
    </Tappable>
  );
}
