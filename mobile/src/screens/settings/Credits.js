import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { version } from '../../../package.json';
import { Icon } from '../../components/content/Icon';
import { showFailure } from '../../components/feedback/toast';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { useSession } from '../../stores/session';

const SOURCES = {
  openStreetMap: 'https://www.openstreetmap.org/copyright',
  geonames: 'https://www.geonames.org',
  licence: 'https://creativecommons.org/licenses/by/4.0/',
  naturalEarth: 'https://www.naturalearthdata.com',
  inter: 'https://rsms.me/inter/',
  ionicons: 'https://ionic.io/ionicons',
};

export function Credits() {
  const { t } = useTranslation();
  const serverUrl = useSession((session) => session.serverUrl);
  return (
    <Screen title={t('settings.credits.title')}>
      <RowGroup>
        <ListRow title={t('common.appName')} detail={t('settings.credits.version', { version })} />
        <ListRow title={t('settings.credits.server')} detail={serverUrl} />
      </RowGroup>
      <RowGroup title={t('settings.credits.thanks')}>
        {Object.entries(SOURCES).map(([source, address]) => (
          <ListRow
            key={source}
            role="link"
            title={t(`settings.credits.${source}.title`)}
            detail={t(`settings.credits.${source}.detail`)}
            trailing={<Icon name="open-outline" size={18} tone="soft" />}
            onPress={() => Linking.openURL(address).catch(showFailure)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
