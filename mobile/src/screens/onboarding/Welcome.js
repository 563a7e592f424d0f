import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppName } from '../../components/content/AppName';
import { Button } from '../../components/controls/Button';
import { IconTile } from '../../components/content/IconTile';
import { Column, Inline } from '../../components/layout/Layout';
import { Screen } from '../../components/layout/Screen';
import { Txt } from '../../components/content/Txt';
import { space } from '../../theme';
import { ServerChooser } from './ServerChooser';
import { WelcomeHero } from './WelcomeHero';

const SELLING_POINTS = {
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
    <Inline $wrap style={{ justifyContent: 'space-between', paddingVertical: space.xsmall }}>
      {Object.entries(SELLING_POINTS).map(([name, icon]) => (
        <Column key={name} $gap={6} style={{ alignItems: 'center' }}>
          <IconTile icon={icon} size={44} />
          <Txt variant="tiny" tone="soft" maxFontSizeMultiplier={1.3}>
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
      <Column $gap={space.large} style={{ paddingHorizontal: space.small }}>
        <Column $gap={6}>
          <AppName />
          <Txt variant={isTall ? 'display' : 'title'} role="heading">
            {t('onboarding.welcome.headline')}
          </Txt>
          <Txt tone="soft">{t('onboarding.welcome.pitch')}</Txt>
        </Column>
        {isTall && <Features />}
        <Column $gap={space.small}>
          <Button label={t('onboarding.signUp')} onPress={() => navigation.navigate('SignUp')} />
          <Button kind="quiet" label={t('onboarding.signIn')} onPress={() => navigation.navigate('SignIn')} />
          <Column $gap={0}>
            <Button
              compact
              kind="link"
              icon="qr-code-outline"
              label={t('onboarding.pair.open')}
              onPress={() => navigation.navigate('PairThisPhone')}
            />
            <ServerChooser />
          </Column>
        </Column>
      </Column>
    </Screen>
  );
}
