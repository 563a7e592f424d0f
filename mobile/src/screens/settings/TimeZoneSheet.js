import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateFamily } from '../../api/family';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LabelledInput } from '../../components/forms/LabelledInput';
import { Icon } from '../../components/content/Icon';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Sheet } from '../../components/layout/Sheet';
import { deviceTimeZone } from '../../utils/time';
import { describeZone, searchZones, zoneLabel } from './timeZones';

function ZoneSearch({ current, onSaved }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const update = useUpdateFamily();
  const own = deviceTimeZone();
  const names = query.trim() ? searchZones(query) : uniq([current, own]);

  return (
    <>
      <LabelledInput
        icon="search"
        label={t('settings.timeZone.search')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
      />
      {update.error && <Banner tone="danger" message={update.error.message} />}
      {names.length === 0 ? (
        <EmptyState
          icon="globe-outline"
          title={t('settings.timeZone.none')}
          message={t('settings.timeZone.noneDetail')}
        />
      ) : (
        <RowGroup>
          {names.map((timeZone) => (
            <ListRow
              key={timeZone}
              role="radio"
              aria-checked={timeZone === current}
              title={zoneLabel(timeZone)}
              detail={timeZone === own ? t('settings.timeZone.own') : describeZone(timeZone)}
              trailing={timeZone === current && <Icon name="checkmark" tone="accent" />}
              onPress={() => update.mutate({ timeZone }, { onSuccess: onSaved })}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export function TimeZoneSheet({ current, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet open tall title={t('settings.timeZone.title')} onClose={onClose}>
      <ZoneSearch current={current} onSaved={onClose} />
    </Sheet>
  );
}
