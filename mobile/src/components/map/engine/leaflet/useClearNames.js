import debounce from 'lodash/debounce';
import { useContext, useEffect } from 'react';
import { isClearOf } from '../../declutter';
import { LeafletMap } from './useLayer';

const SETTLE_MS = 120;
const COVERS = '.map-marker > :not(:has(.town-name)), .leaflet-control, .map-credit';

function showClearNames(surface) {
  const boxOf = (element) => element.getBoundingClientRect();
  const edges = boxOf(surface.querySelector('.map-clear-part'));
  const isWhole = (box) =>
    box.left >= edges.left && box.right <= edges.right && box.top >= edges.top && box.bottom <= edges.bottom;
  const covers = [...surface.querySelectorAll(COVERS)].map(boxOf);
  const names = [...surface.querySelectorAll('.town-name')].map((name) => [name, boxOf(name)]);
  for (const [name, box] of names) name.toggleAttribute('data-clear', isWhole(box) && isClearOf(covers, box));
}

/** Shows the name of a town only while no pin or control stands on it, and the edge of the map does not cut it. */
export function useClearNames() {
  const map = useContext(LeafletMap);
  useEffect(() => {
    const update = debounce(() => showClearNames(map.getContainer().parentElement), SETTLE_MS, {
      maxWait: 4 * SETTLE_MS,
    });
    // Leaflet moves a marker by changing its style.
    const observer = new MutationObserver(update);
    observer.observe(map.getPane('markerPane'), { subtree: true, childList: true, attributeFilter: ['style'] });
    map.on('moveend', update);
    return () => {
      observer.disconnect();
      map.off('moveend', update);
      update.cancel();
    };
  }, [map]);
}
