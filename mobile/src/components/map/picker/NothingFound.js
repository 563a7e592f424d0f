import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api/me';
import { Txt } from '../../content/Txt';
import { EmptyState } from '../../feedback/EmptyState';
import { Pane } from '../../layout/Pane';

function HowToAddRegion() {
  const { t } = useTranslation();
  return (
    <Pane>
      <Txt weight="semibold">{t('places.townsOnly.title')}</Txt>
      <Txt tone="soft">{t('places.townsOnly.forOrganiser')}</Txt>
      <Txt weight="medium" selectable>
        {t('places.townsOnly.command')}
      </Txt>
    </Pane>
  );
}

/** Says what to try next. On a server with no region, that is mostly the organiser's to do. */
export function NothingFound({ hasStreets, onPickOnMap }) {
  const { t } = useTranslation();
  const { user, family } = useMe();
  const canAddRegion = !hasStreets && family?.organiserId === user?.id;
  const advice = hasStreets ? t('places.checkSpelling') : t('places.townsOnly.forMember');
  return (
    <>
      <EmptyState
        icon="search"
        title={t('map.picker.nothingFound')}
        message={canAddRegion ? null : advice}
        actionLabel={t('map.picker.onMap')}
        onAction={onPickOnMap}
      />
      {canAddRegion && <HowToAddRegion />}
    </>
  );
}
