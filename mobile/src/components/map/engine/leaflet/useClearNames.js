import debounce from 'lodash/debounce';
import { useContext, useEffect } from 'react';
import { LeafletMap } from './useLayer';

const SETTLE_MS = 120;

const overlap = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

function hideCoveredNames(pane) {
  const boxOf = (element) => element.getBoundingClientRect();
  const pins = [...pane.querySelectorAll('.map-marker:not([aria-hidden="true"]) > *')].map(boxOf);
  const names = [...pane.querySelectorAll('.town-name')].map((name) => [name, boxOf(name)]);
  for (const [name, box] of names)
    name.toggleAttribute(
      'data-covered',
      pins.some((pin) => overlap(pin, box)),
    );
}

/** Fades the name of a town while one of the family's pins stands on it. */
export function useClearNames() {
  const pane = useContext(LeafletMap).getPane('markerPane');
  useEffect(() => {
    const update = debounce(() => hideCoveredNames(pane), SETTLE_MS);
    // Leaflet moves a marker by changing its style.
    const observer = new MutationObserver(update);
    observer.observe(pane, { subtree: true, childList: true, attributeFilter: ['style'] });
    return () => {
      observer.disconnect();
      update.cancel();
    };
  }, [pane]);
}
