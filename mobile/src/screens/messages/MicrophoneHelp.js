import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { showFailure } from '../../components/feedback/toast';
import { Sheet } from '../../components/layout/Sheet';
import { Txt } from '../../components/content/Txt';
import { openAppSettings } from '../../device/locationAccess';

export function MicrophoneHelp({ open, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet open={open} title={t('messages.voice.denied.title')} onClose={onClose}>
      <Txt role="alert">{t(`messages.voice.denied.${openAppSettings ? 'phone' : 'browser'}`)}</Txt>
      {openAppSettings && (
        <Button
          label={t('messages.voice.denied.action')}
          onPress={() => openAppSettings().then(onClose, showFailure)}
        />
      )}
    </Sheet>
  );
}
