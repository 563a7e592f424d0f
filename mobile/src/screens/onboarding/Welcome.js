import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Column, Inline } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Txt } from '../../components/Txt';
import { space } from '../../theme';
import { ServerChooser } from './ServerChooser';
import { WelcomeHero } from './WelcomeHero';

const FEATURES = {
  map: 'map',
  alerts: 'notifications',
  plans: 'calendar',
  messages: 'chatbubbles',
  private: 'lock-closed',
};
const TALL_WINDOW = 720;

function Features() {
  const { t } = useTranslation();
  return (
    <Inline $wrap style={{ justifyContent: 'space-between', paddingVertical: space.hair }}>
      {Object.entries(FEATURES).map(([name, icon]) => (
        <Column key={name} $gap={6} style={{ alignItems: 'center' }}>
          <IconTile icon={icon} size={44} />
          <Txt variant="tiny" tone="soft">
            {t(`onboarding.welcome.features.${name}`)}
          </Txt>
        </Column>
      ))}
    </Inline>
  );
}

export function Welcome({ navigation }) {
  const { t } = useTranslation();
  const isTall = useWindowDimensions().height >= TALL_WINDOW;
  return (
    <Screen>
      <WelcomeHero />
      <Column $gap={space.base} style={{ paddingHorizontal: space.tight }}>
        <Column $gap={6}>
          <Txt variant="label" tone="accent">
            {t('common.appName')}
          </Txt>
          <Txt variant={isTall ? 'hero' : 'title'} role="heading">
            {t('onboarding.welcome.headline')}
          </Txt>
          <Txt tone="soft">{t('onboarding.welcome.pitch')}</Txt>
        </Column>
        {isTall && <Features />}
        <Column $gap={space.tight}>
          <Button label={t('onboarding.signUp')} onPress={() => navigation.navigate('SignUp')} />
          <Button kind="quiet" label={t('onboarding.signIn')} onPress={() => navigation.navigate('SignIn')} />
          <ServerChooser />
        </Column>
      </Column>
    </Screen>
  );
}
