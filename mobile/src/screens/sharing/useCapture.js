import { useEffect } from 'react';
import { useSpots } from '../../api/spots';
import { onAccessChange } from '../../device/locationAccess';
import { useSharingState } from '../../stores/sharing';
import { armCapture, rearmCapture } from '../../sync/location/arming';
import { useSharingChoice } from '../../sync/location/choice';
import { saveSpotFences } from '../../sync/location/fences';
import { captureInFront } from '../../sync/location/foreground';
import { logFailure } from '../../utils/logFailure';

const rearm = () => void rearmCapture().catch(logFailure('arm capture'));

/** The open app's part in capture: it re-arms the background task, and stands in where there is none. */
export function useCapture() {
  const { isOn, reporting } = useSharingChoice();
  const access = useSharingState((state) => state.access);
  const spots = useSpots().data?.spots;
  const captures = isOn && reporting === 'here' && Boolean(access?.canLocate);
  const watches = !access?.canLocateInBackground;

  useEffect(() => {
    rearm();
    return onAccessChange(rearm);
  }, []);

  useEffect(() => {
    if (spots) saveSpotFences(spots).then(armCapture).catch(logFailure('set geofences'));
  }, [spots]);

  useEffect(() => (captures ? captureInFront({ watches }) : undefined), [captures, watches]);
}
