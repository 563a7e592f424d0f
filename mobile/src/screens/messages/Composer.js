import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { askToConfirm } from '../../components/feedback/confirm';
import { Inline } from '../../components/layout/Layout';
import { Pill } from '../../components/controls/Pill';
import { Sheet } from '../../components/layout/Sheet';
import { Txt } from '../../components/content/Txt';
import { submitOnEnter } from '../../device/keys';
import { useNow } from '../../hooks/useNow';
import { serverNow } from '../../sync/clock';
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
  const now = useNow();
  const label = t(`messages.schedule.${sendAt <= now ? 'passed' : 'chosen'}`, { moment: sendTime(sendAt, now) });
  return (
    <Pill
      icon="close"
      tone={sendAt <= now ? 'caution' : 'accent'}
      label={label}
      aria-label={t('messages.schedule.clear', { label })}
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
    if (composer.hasSomething()) composer.send(chosen);
    else composer.setTiming(chosen);
  }

  async function send() {
    if (!hasText) await recording.finish();
    if (!composer.hasSomething()) return;
    if (!timing || timing.sendAt > serverNow()) return composer.send();
    const wantsNow = await askToConfirm({
      title: t('messages.schedule.passed', { moment: sendTime(timing.sendAt, serverNow()) }),
      confirmLabel: t('messages.schedule.sendNow'),
      cancelLabel: t('messages.schedule.chooseAgain'),
    });
    return wantsNow ? composer.send(null) : openTimeSheet();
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
            value={composer.typed}
            invalid={Boolean(fault)}
            onChangeText={composer.setTyped}
            {...submitOnEnter(() => hasText && !fault && send())}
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
        {hasText && !recording.isActive ? (
          <RoundButton
            icon="arrow-up"
            label={t(timing ? 'messages.schedule.confirm' : 'messages.send')}
            disabled={Boolean(fault)}
            onPress={send}
          />
        ) : (
          <RecordButton recording={recording} isHeld={isHeld} onHeldChange={setHeld} onSend={send} />
        )}
      </Inline>
      <MicrophoneHelp open={recording.phase === 'denied'} onClose={recording.dismiss} />
      <Sheet open={isChoosingTime} title={t('messages.schedule.open')} onClose={() => setChoosingTime(false)}>
        <SendTimeForm
          text={recording.isActive ? t('messages.voice.name') : composer.typed.trim()}
          initial={timing?.sendAt}
          onChosen={takeTime}
        />
      </Sheet>
    </>
  );
}
