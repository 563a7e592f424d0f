import { metresBetween } from '@family/rules/location/geo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSpots } from '../../api/spots';
import { useStatus } from '../../api/status';
import { useTodaysPlaces } from '../../components/entries/useToday';
import { MapCanvas } from '../../components/map/MapCanvas';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { space, TARGET } from '../../theme';
import { useFreshPositions } from '../status/useFreshPositions';
import { EntrySheet } from './EntrySheet';
import { FamilyLayers } from './FamilyLayers';
import { MapControls } from './MapControls';
import { MapEdge } from './MapEdge';
import { MemberSheet } from './MemberSheet';
import { MemberStrip } from './MemberStrip';

// Members closer together than this are still one cluster at street level, so zooming in would not part them.
const INSEPARABLE_M = 200;
const SHEET_HEIGHT = 340;

const overlay = { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' };
const reachOf = ({ location }) => ({ lat: location.lat, lng: location.lng, radiusM: location.accuracyM });
const canBeParted = (members) =>
  members.some(({ location }) => metresBetween(location, members[0].location) > INSEPARABLE_M);

function LoadedMap({ members, memberId, navigation }) {
  const { t } = useTranslation();
  const top = useSafeAreaInsets().top + space.small;
  const bottom = useBottomClearance() - space.xsmall;
  const { spots } = useSpots();
  const [layers, setLayers] = useState({ spots: true, entries: true });
  const [stripHeight, setStripHeight] = useState(56);
  const [focus, setFocus] = useState({ ids: [], turn: 0 });
  const [listedIds, setListedIds] = useState([]);
  const todays = useTodaysPlaces();
  const [listedEntries, setListedEntries] = useState([]);

  const onMap = members.filter(({ shareLocation, location }) => shareLocation && location);
  const focused = onMap.filter(({ id }) => (memberId ? id === memberId : focus.ids.includes(id)));
  const framed = focused.length > 0 ? focused : onMap;
  const listed = members.filter(({ id }) => listedIds.includes(id));

  // The member in focus is in the address, so that other screens can ask for one and a reload keeps them.
  function frame(ids) {
    navigation.setParams({ memberId: ids.length === 1 ? ids[0] : undefined });
    setFocus({ ids, turn: focus.turn + 1 });
  }
  function choose(chosen) {
    const ids = chosen.map(({ id }) => id);
    frame(ids);
    if (chosen.length === 1 || !canBeParted(chosen) || ids.join() === focus.ids.join()) setListedIds(ids);
  }
  function openEntry({ entryId, date }) {
    setListedEntries([]);
    navigation.navigate('EntryDetail', { entryId, date });
  }
  const chooseEntry = (chosen) => (chosen.length === 1 ? openEntry(chosen[0]) : setListedEntries(chosen));

  return (
    <>
      <MapCanvas
        label={t('map.familyMap')}
        places={framed.length > 0 ? framed.map(reachOf) : spots}
        focusKey={`${memberId} ${focus.turn}`}
        inset={{ top: top + TARGET, bottom: listed.length > 0 ? SHEET_HEIGHT : bottom + stripHeight }}
        style={{ flex: 1 }}
      >
        <FamilyLayers
          members={members}
          onMap={onMap}
          spots={layers.spots ? spots : []}
          occurrences={layers.entries ? todays : []}
          chosenId={memberId}
          onMembers={choose}
          onSpot={({ id }) => navigation.navigate('SpotEditor', { spotId: id })}
          onEntries={chooseEntry}
        />
      </MapCanvas>
      <MapEdge side="top" height={top + TARGET} />
      <MapEdge side="bottom" height={bottom + stripHeight} />
      <View style={[overlay, { top }]}>
        <MapControls hasEntries={todays.length > 0} layers={layers} onLayers={setLayers} />
      </View>
      <View style={[overlay, { bottom }]} onLayout={({ nativeEvent }) => setStripHeight(nativeEvent.layout.height)}>
        <MemberStrip
          members={members}
          isMapEmpty={onMap.length === 0}
          chosenId={memberId}
          onChoose={(member) => choose([member])}
          onFit={() => frame([])}
        />
      </View>
      <EntrySheet
        occurrences={listedEntries}
        members={members}
        onOpen={openEntry}
        onClose={() => setListedEntries([])}
      />
      <MemberSheet members={listed} onClose={() => setListedIds([])} />
    </>
  );
}

export function FamilyMap({ route, navigation }) {
  const { t } = useTranslation();
  const status = useStatus();
  useFreshPositions();
  if (!status.data) {
    return (
      <Screen title={t('map.tab')}>
        <QueryState query={status} />
      </Screen>
    );
  }
  return (
    <Screen scroll={false}>
      <LoadedMap members={status.data.members} memberId={route.params?.memberId} navigation={navigation} />
    </Screen>
  );
}
