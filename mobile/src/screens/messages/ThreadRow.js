import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { styled, useTheme } from 'styled-components/native';
import { CountBadge } from '../../components/feedback/CountBadge';
import { Column, Inline } from '../../components/layout/Layout';
import { Tappable } from '../../components/controls/Tappable';
import { Txt } from '../../components/content/Txt';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../stores/session';
import { space } from '../../theme';
import { dayOf, formatClock, formatDay } from '../../utils/time';
import { ThreadAvatar } from './ThreadAvatar';
import { gistOf, nameOf } from './wording';

const SHAPE = { flexDirection: 'row', alignItems: 'center', gap: space.medium, padding: space.large };

const OneLine = styled(Txt).attrs({ numberOfLines: 1 })`
  flex: 1;
`;

/** `unsent` is the queued message to show in place of the last one, if there is any. */
export function ThreadRow({ thread, members, unsent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { memberShades } = useTheme();
  const now = useNow();
  const myId = useSession((session) => session.userId);
  const { lastMessage, unread } = thread;
  const other = members.find(({ id }) => id === thread.with);
  const sender = members.find(({ id }) => id === lastMessage?.senderId);
  const name = other?.nickname ?? t('common.everyone');
  const hasFailed = unsent?.status === 'failed';

  function describe() {
    if (unsent) return { lead: t(`messages.state.${hasFailed ? 'notSent' : 'waiting'}`), gist: gistOf(unsent.payload) };
    if (!lastMessage) return { gist: t('messages.noneYet') };
    const gist = gistOf(lastMessage);
    if (lastMessage.senderId === myId) return { lead: t('common.you'), gist };
    return other ? { gist } : { lead: nameOf(sender), color: memberShades(sender?.color).ink, gist };
  }

  const { lead, color, gist } = describe();
  const at = lastMessage?.sendAt;
  const when = at && (dayOf(at) === dayOf(now) ? formatClock(at) : formatDay(at, now));
  const label = [name, when, lead, gist].filter(Boolean).join(', ');
  return (
    <Tappable
      aria-label={unread ? t('common.withUnread', { label, count: unread }) : label}
      style={SHAPE}
      onPress={() => navigation.navigate('Thread', { with: thread.with })}
    >
      <ThreadAvatar member={other} size={48} />
      <Column $grow $gap={2}>
        <Inline>
          <OneLine variant="heading" maxFontSizeMultiplier={1.5} color={other && memberShades(other.color).ink}>
            {name}
          </OneLine>
          <Txt variant="tiny" tone="soft" maxFontSizeMultiplier={1.3}>
            {when}
          </Txt>
        </Inline>
        <Inline>
          <OneLine variant="caption" tone={unread ? undefined : 'soft'} weight={unread ? 'semibold' : undefined}>
            {lead && (
              <Txt variant="caption" weight="semibold" tone={hasFailed ? 'danger' : 'soft'} color={color}>
                {t('messages.previewLead', { lead })}
              </Txt>
            )}
            {gist}
          </OneLine>
          <CountBadge count={unread} />
        </Inline>
      </Column>
    </Tappable>
  );
}
