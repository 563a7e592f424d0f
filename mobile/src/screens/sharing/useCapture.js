import { useEffect } from 'react';
import { onAccessChange } from '../../device/locationAccess';
import { useSharingState } from '../../stores/sharing';
import { armCapture, rearmCapture } from '../../sync/location/arming';
import { useSharingChoice } from '../../sync/location/choice';
import { refreshSpotFences } from '../../sync/location/fences';
import { captureInFront } from '../../sync/location/foreground';
import { onCatchUp, onRealtime } from '../../sync/socket';
import { logFailure } from '../../utils/logFailure';

const rearm = () => void rearmCapture().catch(logFailure('arm capture'));

function keepFencesCurrent() {
  const refresh = () => refreshSpotFences().then(armCapture).catch(logFailure('set geofences'));
  const stops = [onCatchUp(refresh), onRealtime('changed', ({ topics }) => topics.includes('spots') && refresh())];
  refresh();
  return () => stops.forEach((stop) => stop());
}

/** The open app's part in capture: it re-arms the background task, and stands in where there is none. */
export function useCapture() {
  const { isOn, reporting } = useSharingChoice();
  const access = useSharingState((state) => state.access);
  const captures = isOn && reporting === 'here' && Boolean(access?.canLocate);
  const watches = !access?.canLocateInBackground;

  useEffect(() => {
    rearm();
    return onAccessChange(rearm);
  }, []);

  useEffect(() => (captures && !watches ? keepFencesCurrent() : undefined), [captures, watches]);
  useEffect(() => (captures ? captureInFront({ watches }) : undefined), [captures, watches]);
}
