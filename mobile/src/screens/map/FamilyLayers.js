import { MemberLayer } from '../../components/map/layers/MemberLayer';
import { SpotCircles, SpotNames } from '../../components/map/layers/SpotLayer';
import { layOutEntries, layOutMembers, layOutSpotNames, placeMembers } from '../../components/map/layout';
import { useMapView } from '../../components/map/mapView';
import { useNow } from '../../hooks/useNow';
import { EntryLayer } from './EntryLayer';

/** All that stands on the family's map. Spots' names give way to the members `onMap` and to today's entries. */
export function FamilyLayers({ members, onMap, spots, occurrences, chosenId, onMembers, onSpot, onEntries }) {
  const now = useNow();
  const { zoom } = useMapView();
  const entryPins = layOutEntries(occurrences, zoom, placeMembers(onMap, zoom));
  const memberPins = layOutMembers(onMap, zoom, now, entryPins);
  return (
    <>
      <SpotCircles spots={spots} />
      <SpotNames names={layOutSpotNames(spots, zoom, [...memberPins, ...entryPins])} onPress={onSpot} />
      <EntryLayer pins={entryPins} members={members} onPress={onEntries} />
      <MemberLayer pins={memberPins} now={now} chosenId={chosenId} onPress={onMembers} />
    </>
  );
}
