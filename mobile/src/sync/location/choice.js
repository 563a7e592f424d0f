import { isInFamily } from '../../stores/session';
import { useSharingState } from '../../stores/sharing';
import { stopAll } from '../../utils/listeners';
import { getOperations, onOperationsChange, useOperations } from '../queue';

/** The switch, the points and the device's issue keep their order, and never wait for an entry or an image. */
export const LOCATION_LANE = 'location';
export const SWITCH = 'sharing.switch';
export const ISSUE = 'sharing.issue';

/** A flip of the switch that is still in the queue counts at once, online or not. */
function choiceOf(saved, flips) {
  const flip = flips.at(-1);
  const { shareLocation, reporting = 'here', hiddenUntil, resumesHere } = flip?.payload ?? saved;
  const pausedUntil = hiddenUntil && !shareLocation ? Date.parse(hiddenUntil) : null;
  return {
    isOn: shareLocation,
    reporting,
    pausedUntil,
    resumesAt: resumesHere ? pausedUntil : null,
    isUnsent: Boolean(flip),
    refused: flip?.status === 'failed' ? flip : null,
  };
}

/**
 * - `reporting` says which device shares while `isOn`: 'here', 'elsewhere' or 'nowhere'.
 * - `pausedUntil` is the end of a pause, and `resumesAt` the same if this is the device to share again.
 * - `refused` is the last flip's operation, if the server turned it down.
 */
export const getSharingChoice = () => choiceOf(useSharingState.getState(), getOperations(SWITCH));

export const useSharingChoice = () => choiceOf(useSharingState(), useOperations(SWITCH));

export function isSharingHere() {
  const { isOn, reporting } = getSharingChoice();
  return isInFamily() && isOn && reporting === 'here';
}

/** The change that a sign-out must still send, if any. A pause becomes a plain "off", as nothing would resume it. */
export function unsentOff() {
  const { shareLocation, changedAt } = getOperations(SWITCH).at(-1)?.payload ?? {};
  return shareLocation === false ? { shareLocation, changedAt } : undefined;
}

/** Calls `listener` whenever the choice or the device's permissions may have changed, until told to stop. */
export const onSharingChange = (listener) =>
  stopAll([useSharingState.subscribe(() => listener()), onOperationsChange(() => listener())]);
