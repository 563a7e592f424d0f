import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { assigneesOf } from '../../components/entries/assignees';
import { Icon } from '../../components/content/Icon';
import { MapMarker } from '../../components/map/engine';
import { LAYER } from '../../components/map/mapView';
import { Stripe, Stripes, Tag, TagText, Upright } from '../../components/map/pins/parts';
import { MemberAvatar } from '../../components/members/MemberAvatar';

const MOST_FACES = 3;

function EntryPin({ place, isAbove, stem, occurrences, members, onPress }) {
  const { t } = useTranslation();
  const [{ entry }, ...others] = occurrences;
  const assignees = assigneesOf({ assigneeIds: occurrences.flatMap((it) => it.entry.assigneeIds) }, members);
  const shades = useTheme().memberShades(assignees.length === 1 ? assignees[0].color : null);
  const stemLine = stem > 0 && <View style={{ width: 2, height: stem, backgroundColor: shades.fill }} />;
  return (
    <MapMarker
      testID="entry-pin"
      place={place}
      anchorY={isAbove ? 1 : 0}
      layer={LAYER.entry}
      label={t('map.entryLabel', { title: occurrences.map((it) => it.entry.title).join(', ') })}
      look={assignees
        .map(({ color, character }) => [color, character])
        .concat(isAbove, stem)
        .join()}
      onPress={onPress}
    >
      <Upright>
        {!isAbove && stemLine}
        <Tag $ground={shades.wash} $edge={shades.fill}>
          <Icon name={entry.type === 'todo' ? 'checkbox' : 'calendar'} size={12} color={shades.ink} />
          <TagText color={shades.ink}>{entry.title}</TagText>
          {others.length > 0 && <TagText keepsWhole>{t('map.more', { count: others.length })}</TagText>}
          {assignees.slice(0, MOST_FACES).map((member) => (
            <MemberAvatar key={member.id} member={member} size={20} style={{ marginRight: -4 }} />
          ))}
        </Tag>
        {assignees.length > 1 && (
          <Stripes style={{ width: 56, marginTop: 2 }}>
            {assignees.map(({ id, color }) => (
              <Stripe key={id} $color={color} />
            ))}
          </Stripes>
        )}
        {isAbove && stemLine}
      </Upright>
    </MapMarker>
  );
}

/** Today's plans and to-dos as `layOutEntries` gives them. `onPress` gets all the occurrences under one pin. */
export function EntryLayer({ pins, members, onPress }) {
  return pins.map(({ items, isAbove, stem, ...place }) => (
    <EntryPin
      key={items[0].key}
      place={place}
      isAbove={isAbove}
      stem={stem}
      occurrences={items}
      members={members}
      onPress={() => onPress(items)}
    />
  ));
}
