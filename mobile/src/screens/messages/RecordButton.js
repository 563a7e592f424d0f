import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from './RoundButton';

const HOLD_MS = 250;
const CANCEL_SLIDE = 80;
// Wherever the finger wanders, the press lasts until it lifts.
const ANYWHERE = { top: 2000, bottom: 2000, left: 2000, right: 2000 };

/** Hold to record and let go to send. For those who cannot hold, one tap starts and another sends. */
export function RecordButton({ recording, isHeld, onHeldChange, onSend }) {
  const { t } = useTranslation();
  const hold = useRef({ isOn: false });
  const isHandsFree = recording.isActive && !isHeld;

  function startHold() {
    hold.current.isOn = true;
    onHeldChange(true);
    if (!recording.isActive) recording.begin();
  }

  function endHold({ nativeEvent }) {
    if (!hold.current.isOn) return;
    hold.current.isOn = false;
    onHeldChange(false);
    if (hold.current.fromX - nativeEvent.pageX > CANCEL_SLIDE) recording.discard();
    else onSend();
  }

  return (
    <RoundButton
      icon={isHandsFree ? 'arrow-up' : 'mic'}
      label={t(isHandsFree ? 'messages.voice.send' : 'messages.voice.record')}
      accessibilityHint={isHandsFree ? undefined : t('messages.voice.recordHint')}
      delayLongPress={HOLD_MS}
      pressRetentionOffset={ANYWHERE}
      onPressIn={({ nativeEvent }) => (hold.current.fromX = nativeEvent.pageX)}
      onLongPress={startHold}
      onPressOut={endHold}
      onPress={recording.isActive ? onSend : recording.begin}
    />
  );
}
