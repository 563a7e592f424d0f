import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { Inline } from '../../components/layout/Layout';
import { Pill } from '../../components/controls/Pill';
import { Sheet } from '../../components/layout/Sheet';
import { Txt } from '../../components/content/Txt';
import { submitOnEnter } from '../../device/keys';
import { useNow } from '../../hooks/useNow';
import { MessageField } from './MessageField';
import { MicrophoneHelp } from './MicrophoneHelp';
import { RecordButton } from './RecordButton';
import { RecordingBar } from './RecordingBar';
import { RoundButton } from './RoundButton';
import { SendTimeForm } from './SendTimeForm';
import { useComposer } from './useComposer';
import { sendTime } from './wording';

function ChosenTime({ sendAt, onClear }) {
  const { t } = useTranslation();
  const moment = sendTime(sendAt, useNow());
  return (
    <Pill
      icon="close"
      tone="accent"
      label={t('messages.schedule.chosen', { moment })}
      aria-label={t('messages.schedule.clear', { moment })}
      onPress={onClear}
      style={{ alignSelf: 'flex-start' }}
    />
  );
}

/** `recipientId` is null for Everyone. */
export function Composer({ recipientId, onQueued }) {
  const { t } = useTranslation();
  const composer = useComposer(recipientId, onQueued);
  const { hasText, fault, timing, recording } = composer;
  const [isChoosingTime, setChoosingTime] = useState(false);
  const [isHeld, setHeld] = useState(false);

  function openTimeSheet() {
    Keyboard.dismiss();
    setChoosingTime(true);
  }

  function takeTime(chosen) {
    setChoosingTime(false);
    if (hasText) composer.sendText(chosen);
    else composer.setTiming(chosen);
  }

  return (
    <>
      {timing && <ChosenTime sendAt={timing.sendAt} onClear={() => composer.setTiming(null)} />}
      {fault && (
        <Txt variant="caption" tone="danger" role="alert">
          {fault}
        </Txt>
      )}
      <Inline style={{ alignItems: 'flex-end' }}>
        {recording.isActive ? (
          <RecordingBar recording={recording} isHeld={isHeld} />
        ) : (
          <MessageField
            value={composer.draft}
            invalid={Boolean(fault)}
            onChangeText={composer.setDraft}
            {...submitOnEnter(() => hasText && !fault && composer.sendText())}
            trailing={
              <IconButton
                plain
                icon="time-outline"
                tone="soft"
                label={t('messages.schedule.open')}
                disabled={Boolean(fault)}
                onPress={openTimeSheet}
              />
            }
          />
        )}
        {hasText ? (
          <RoundButton
            icon="arrow-up"
            label={t(timing ? 'messages.schedule.confirm' : 'messages.send')}
            disabled={Boolean(fault)}
            onPress={() => composer.sendText()}
          />
        ) : (
          <RecordButton recording={recording} isHeld={isHeld} onHeldChange={setHeld} onSend={composer.sendVoice} />
        )}
      </Inline>
      <MicrophoneHelp open={recording.phase === 'denied'} onClose={recording.dismiss} />
      <Sheet open={isChoosingTime} title={t('messages.schedule.open')} onClose={() => setChoosingTime(false)}>
        <SendTimeForm text={composer.draft.trim()} initial={timing?.sendAt} onChosen={takeTime} />
      </Sheet>
    </>
  );
}
