import { metresBetween } from '@family/rules/location/geo';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from '../gestures';

const GLIDE_MS = 700;
// Any further and a glide would suggest a journey that nobody saw.
const LONGEST_GLIDE_M = 2000;

/** A position that slides to each new place, so that movement can be seen. */
export function useGlide({ lat, lng }) {
  const isMotionReduced = useReducedMotion();
  const [shown, setShown] = useState({ lat, lng });
  const latest = useRef(shown);

  useEffect(() => {
    const [from, started] = [latest.current, performance.now()];
    const metres = metresBetween(from, { lat, lng });
    if (metres === 0) return undefined;
    const isInstant = isMotionReduced || metres > LONGEST_GLIDE_M || Math.abs(from.lng - lng) > 180;

    let request = requestAnimationFrame(function step() {
      const left = isInstant ? 0 : Math.max(0, 1 - (performance.now() - started) / GLIDE_MS) ** 3;
      latest.current = { lat: lat + (from.lat - lat) * left, lng: lng + (from.lng - lng) * left };
      setShown(latest.current);
      if (left > 0) request = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(request);
  }, [lat, lng, isMotionReduced]);

  return shown;
}
