import { isInFamily } from '../../stores/session';
import { useSharingState } from '../../stores/sharing';
import { getOperations, useOperations } from '../queue';

/** The switch, the points and the device's issue keep their order, and never wait for an entry or an image. */
export const LOCATION_LANE = 'location';
export const SWITCH = 'sharing.switch';
export const ISSUE = 'sharing.issue';

/** A flip of the switch that is still in the queue counts at once, online or not. */
function choiceOf({ shareLocation, reporting }, flips) {
  const flip = flips.at(-1);
  if (flip) return { isOn: flip.payload.shareLocation, reporting: 'here', isUnsent: true };
  return { isOn: shareLocation, reporting, isUnsent: false };
}

/** `reporting` says which device shares while `isOn`: 'here', 'elsewhere' or 'nowhere'. */
export const useSharingChoice = () => choiceOf(useSharingState(), useOperations(SWITCH));

export function isSharingHere() {
  const { isOn, reporting } = choiceOf(useSharingState.getState(), getOperations(SWITCH));
  return isInFamily() && isOn && reporting === 'here';
}
