import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/content/Icon';
import { IconLine } from '../../components/content/IconLine';
import { Column, Inline } from '../../components/layout/Layout';
import { ListRow } from '../../components/layout/ListRow';
import { Tappable } from '../../components/controls/Tappable';
import { Txt } from '../../components/content/Txt';
import { space, TARGET } from '../../theme';
import { formatClock, formatSpan } from '../../utils/time';
import { beganStay, describeEvent, EVENT_ICONS, presenceOf } from '../../utils/whereabouts';

export function EventRow({ event, member, now }) {
  const { t } = useTranslation();
  const isThere = beganStay(event, member) && presenceOf(member, now) === 'live';
  const stay = isThere
    ? t('status.log.staying', { span: formatSpan(now - Date.parse(event.at)) })
    : event.stayMs !== undefined && t('status.log.stayed', { span: formatSpan(event.stayMs) });
  return (
    <ListRow
      icon={EVENT_ICONS[event.type]}
      color={member.color}
      title={describeEvent(event)}
      detail={stay}
      value={formatClock(event.at)}
    />
  );
}

/** A run of events that raised no alert, dimmed and folded into one line. */
export function UnconfirmedRows({ events }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <Column $gap={0} style={{ paddingHorizontal: space.large }}>
      <Tappable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <Inline style={{ minHeight: TARGET, justifyContent: 'space-between' }}>
          <IconLine icon="help-circle-outline">{t('status.log.unconfirmed', { count: events.length })}</IconLine>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} tone="soft" />
        </Inline>
      </Tappable>
      {isOpen && (
        <Column $gap={space.small} style={{ paddingBottom: space.medium }}>
          {events.map((event) => (
            <Inline key={event.id} style={{ justifyContent: 'space-between' }}>
              <IconLine icon={EVENT_ICONS[event.type]}>{describeEvent(event)}</IconLine>
              <Txt variant="caption" tone="soft">
                {formatClock(event.at)}
              </Txt>
            </Inline>
          ))}
          <Txt variant="caption" tone="soft">
            {t('status.log.unconfirmedDetail')}
          </Txt>
        </Column>
      )}
    </Column>
  );
}
