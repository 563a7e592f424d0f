import { useTranslation } from 'react-i18next';
import { useUnreadFrom } from '../hooks/useThreads';
import { Pill } from './Pill';

/** A member's unread message count, in their colour. Other props go to the Pill. */
export function UnreadPill({ member, ...props }) {
  const { t } = useTranslation();
  const count = useUnreadFrom(member.id);
  return (
    <Pill
      icon={count ? 'chatbubble' : 'chatbubble-outline'}
      label={t('messages.unread', { count, amount: count > 99 ? '99+' : count })}
      color={count ? member.color : undefined}
      {...props}
    />
  );
}
