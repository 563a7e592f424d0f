import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../../api/status';
import { assigneesOf } from '../../../components/entries/assignees';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { IconButton } from '../../../components/controls/IconButton';
import { Inline } from '../../../components/layout/Layout';
import { PlacePicker } from '../../../components/map/PlacePicker';
import { PlacePreview } from '../../../components/map/PlacePreview';
import { ListRow } from '../../../components/layout/ListRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { useRecentPlaces } from '../../../hooks/useEntries';
import { space } from '../../../theme';
import { useDraft } from './useDraft';

export function PlaceField() {
  const { t } = useTranslation();
  const { draft, errors, change } = useDraft();
  const recent = useRecentPlaces();
  const color = assigneesOf(draft, useMembers())[0]?.color;
  const [isChoosing, setChoosing] = useState(false);
  const { place } = draft;
  const choose = () => setChoosing(true);

  return (
    <FieldFrame label={t('entries.editor.place')} error={(errors.place?.name ?? errors.place)?.message}>
      <RowGroup>
        {place && <PlacePreview place={place} color={color} height={120} style={{ borderRadius: 0, borderWidth: 0 }} />}
        {place ? (
          <Inline $gap={0} style={{ paddingRight: space.small }}>
            <ListRow
              icon="location"
              color={color}
              title={place.name}
              aria-label={t('entries.editor.changePlace', { name: place.name })}
              trailing={null}
              onPress={choose}
              style={{ flex: 1, paddingRight: 0 }}
            />
            <IconButton
              plain
              icon="close"
              tone="soft"
              label={t('entries.editor.removePlace')}
              onPress={() => change({ place: null, lateAlert: false })}
            />
          </Inline>
        ) : (
          <ListRow icon="location-outline" title={t('entries.editor.addPlace')} onPress={choose} />
        )}
      </RowGroup>
      <PlacePicker
        visible={isChoosing}
        recent={recent}
        onPick={({ name, lat, lng }) => change({ place: { name, lat, lng } })}
        onClose={() => setChoosing(false)}
      />
    </FieldFrame>
  );
}
