import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { cameraFor, shows } from './camera';

/**
 * Where the map should look. It frames the places anew for each `focusKey`, and follows them if they leave the frame,
 * until `letGo` says that the user has taken over.
 */
export function useCamera({ places, focusKey, frame, maxZoom }) {
  const wanted = { focusKey, hasPlaces: places.length > 0 };
  const aimNow = () => ({ wanted, frame, camera: cameraFor(places, frame, maxZoom), isFollowing: true });
  const [aim, setAim] = useState(aimNow);

  if (!isEqual(aim.wanted, wanted)) {
    setAim(aimNow());
  } else if (aim.isFollowing && (!isEqual(aim.frame, frame) || !shows(aim.camera, places, frame))) {
    const next = aimNow();
    // Some families are too far apart for any camera to show.
    if (!isEqual(next, aim)) setAim(next);
  }

  return { camera: aim.camera, letGo: () => setAim((last) => ({ ...last, isFollowing: false })) };
}
