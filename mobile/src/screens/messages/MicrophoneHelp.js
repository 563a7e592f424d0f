import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { showFailure } from '../../components/notice';
import { openAppSettings } from '../../device/locationAccess';

export function MicrophoneHelp({ onClose }) {
  const { t } = useTranslation();
  return (
    <View role="alert">
      <Banner
        icon="mic-off"
        title={t('messages.voice.denied.title')}
        message={t(`messages.voice.denied.${openAppSettings ? 'phone' : 'browser'}`)}
        actionLabel={openAppSettings && t('messages.voice.denied.action')}
        onAction={() => openAppSettings().then(onClose, showFailure)}
        style={{ paddingRight: 40 }}
      />
      <IconButton
        plain
        icon="close"
        tone="soft"
        label={t('common.close')}
        onPress={onClose}
        style={{ position: 'absolute', top: 0, right: 0 }}
      />
    </View>
  );
}
