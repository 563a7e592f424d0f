import { Duration } from 'luxon';
import { t } from '../../i18n';
import { formatClock, formatDay } from '../../utils/time';

/** "0:07" */
export const clipLength = (seconds) => Duration.fromObject({ seconds: Math.floor(seconds ?? 0) }).toFormat('m:ss');

/** "Today 19:00" */
export const sendTime = (moment, now) => `${formatDay(moment, now)} ${formatClock(moment)}`;

export const gistOf = ({ kind, text }) => (kind === 'voice' ? t('messages.voice.name') : text);

export const nameOf = (member) => member?.nickname ?? t('messages.formerMember');
