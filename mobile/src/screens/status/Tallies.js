import { useTranslation } from 'react-i18next';
import { useTodoProgress } from '../../components/entries/useToday';
import { Inline } from '../../components/layout/Layout';
import { Pill } from '../../components/controls/Pill';
import { useUnreadFrom } from '../../hooks/useThreads';

/** Short enough for the name's line, and in the member's colour only when there is something to count. */
function Tally({ icon, text, meaning, color }) {
  return <Pill role="img" aria-label={meaning} icon={color ? icon : `${icon}-outline`} label={text} color={color} />;
}

/** A member's to-dos for today, and their messages that the reader has not read. */
export function Tallies({ member, isMe }) {
  const { t } = useTranslation();
  const { done, total } = useTodoProgress([member.id]);
  const unread = useUnreadFrom(member.id);
  return (
    <Inline $gap={6}>
      <Tally
        icon="checkbox"
        text={`${done}/${total}`}
        meaning={t(total ? 'status.todos' : 'status.noTodos', { done, total })}
        color={total ? member.color : undefined}
      />
      {member.hasPhone !== false && (
        <Tally
          icon="chatbubble"
          text={unread > 99 ? '99+' : String(unread)}
          meaning={t(isMe ? 'status.unreadInAll' : 'status.unreadFrom', { count: unread, nickname: member.nickname })}
          color={unread ? member.color : undefined}
        />
      )}
    </Inline>
  );
}
