import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import appIcon from '../../../assets/splash-icon.png';
import { Inline } from '../layout/Layout';
import { Txt } from './Txt';

/** The app's icon and name. */
export function AppName() {
  const { t } = useTranslation();
  return (
    <Inline>
      <Image aria-hidden source={appIcon} style={{ width: 30, height: 30 }} />
      <Txt variant="heading" maxFontSizeMultiplier={1.2}>
        {t('common.appName')}
      </Txt>
    </Inline>
  );
}
