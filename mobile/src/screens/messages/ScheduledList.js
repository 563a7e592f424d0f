import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Button } from '../../components/controls/Button';
import { askToConfirm } from '../../components/feedback/confirm';
import { Column, Inline } from '../../components/layout/Layout';
import { showToast } from '../../components/feedback/toast';
import { Pill } from '../../components/controls/Pill';
import { RowGroup } from '../../components/layout/RowGroup';
import { Sheet } from '../../components/layout/Sheet';
import { Txt } from '../../components/content/Txt';
import { useNow } from '../../hooks/useNow';
import { cancelScheduled } from '../../sync/messages';
import { space, useTextScale } from '../../theme';
import { UnsentMark } from './UnsentMark';
import { VoiceClip } from './VoiceClip';
import { sendTime } from './wording';

function ScheduledRow({ message, now }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const textScale = useTextScale();
  const [isCancelling, setCancelling] = useState(false);
  const moment = sendTime(message.sendAt, now);

  async function askAndCancel() {
    const isSure = await askToConfirm({
      title: t('messages.schedule.ask.title'),
      message: t('messages.schedule.ask.message'),
      confirmLabel: t('messages.schedule.ask.confirm'),
      cancelLabel: t('messages.schedule.ask.keep'),
      danger: true,
    });
    if (!isSure) return;
    setCancelling(true);
    await cancelScheduled(message).catch((error) =>
      showToast({ tone: 'danger', title: t('messages.schedule.notCancelled'), message: error.message }),
    );
    setCancelling(false);
  }

  return (
    <Inline $wrap $gap={space.medium} style={{ padding: space.large }}>
      <Column $gap={space.xsmall} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 150 * textScale }}>
        <Txt variant="caption" weight="semibold" tone="accent">
          {moment}
        </Txt>
        {message.kind === 'voice' ? <VoiceClip message={message} ink={tones.accent.ink} /> : <Txt>{message.text}</Txt>}
        {message.operation && <UnsentMark operation={message.operation} />}
      </Column>
      <Button
        compact
        kind="danger"
        label={t('common.cancel')}
        aria-label={t('messages.schedule.cancel', { moment })}
        busy={isCancelling}
        onPress={askAndCancel}
      />
    </Inline>
  );
}

/** A pill that counts one's scheduled messages, soonest first, and opens their list. */
export function ScheduledList({ messages }) {
  const { t } = useTranslation();
  const now = useNow();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Pill
        icon="time"
        tone="accent"
        label={t('messages.schedule.summary', { count: messages.length, moment: sendTime(messages[0].sendAt, now) })}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={{ alignSelf: 'center' }}
      />
      <Sheet open={isOpen} title={t('messages.schedule.list')} onClose={() => setOpen(false)}>
        <RowGroup note={t('messages.schedule.onlyYou')}>
          {messages.map((message) => (
            <ScheduledRow key={message.id} message={message} now={now} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
