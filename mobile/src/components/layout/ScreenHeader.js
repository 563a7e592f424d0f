import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBarCover } from '../../hooks/useBottomClearance';
import { space } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Column, Inline } from './Layout';
import { Txt } from '../content/Txt';

export function ScreenHeader({ title, subtitle, leading, actions, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = useContext(TabBarCover) !== null;
  const back = onBack ?? (!isTab && navigation.canGoBack() ? () => navigation.goBack() : null);

  return (
    <Inline $gap={space.medium} style={{ minHeight: 64, paddingHorizontal: space.large, paddingVertical: space.small }}>
      {back && <IconButton icon="chevron-back" label={t('common.back')} onPress={back} />}
      {leading}
      <Column $grow $gap={0}>
        <Txt variant={isTab ? 'title' : 'subtitle'} role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Txt>
        {subtitle ? (
          <Txt variant="caption" tone="soft" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Txt>
        ) : null}
      </Column>
      {actions && <Inline>{actions}</Inline>}
    </Inline>
  );
}
