import { TOO_SOON, hasEnoughLead } from '@family/rules/messages/messageSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { Txt } from '../../components/content/Txt';
import { serverNow } from '../../sync/clock';
import { localTime } from '../../utils/time';

const nextRoundHour = () => localTime(serverNow()).plus({ minutes: 65 }).startOf('hour').toMillis();

/** Calls `onChosen({sendAt, chosenAt})`. With no `text`, the time is for the message that comes next. */
export function SendTimeForm({ text, initial, onChosen }) {
  const { t } = useTranslation();
  const [sendAt, setSendAt] = useState(() => (initial > serverNow() ? initial : nextRoundHour()));
  const [error, setError] = useState();

  function change(time) {
    setSendAt(time);
    setError(undefined);
  }

  function submit() {
    const chosenAt = serverNow();
    if (hasEnoughLead(sendAt, chosenAt)) onChosen({ sendAt, chosenAt });
    else setError(TOO_SOON);
  }

  return (
    <>
      <Txt tone="soft" numberOfLines={text ? 3 : undefined}>
        {text || t('messages.schedule.chooseHint')}
      </Txt>
      <DateTimeField
        label={t('messages.schedule.when')}
        value={sendAt}
        min={serverNow()}
        error={error}
        onChange={change}
      />
      <Button label={t(text ? 'messages.schedule.confirm' : 'messages.schedule.choose')} onPress={submit} />
    </>
  );
}
