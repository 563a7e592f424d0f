import { kindOf } from '@family/rules/alerts/kinds';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { wordsOf } from '../../alerts/words';
import { Icon } from '../../components/content/Icon';
import { Txt } from '../../components/content/Txt';
import { IconButton } from '../../components/controls/IconButton';
import { Pill } from '../../components/controls/Pill';
import { Tappable } from '../../components/controls/Tappable';
import { Column, Inline } from '../../components/layout/Layout';
import { Pane } from '../../components/layout/Pane';
import { MemberAvatar } from '../../components/members/MemberAvatar';
import { space } from '../../theme';
import { joinFacts } from '../../utils/joinFacts';
import { dayOf, formatClock, formatMomentInSentence } from '../../utils/time';

const FRAME = { flexDirection: 'row', alignItems: 'center', marginBottom: space.small };
const WORDS = { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.medium, padding: space.medium };

/** A spot alert's own words already name the spot and the time. */
function noteOf(t, title, { data, createdAt }) {
  const time = formatClock(createdAt);
  if (data.kind !== 'spot') return joinFacts(title, time);
  const more = data.more > 0 && t('alerts.inbox.more', { count: data.more });
  return data.late && joinFacts(t('alerts.inbox.delayed', { time }), more);
}

/** One alert, in the colour of the member whom it is about. With `onChoose`, it offers to stop others like it. */
export function InboxRow({ alert, member, isNew, now, onPress, onChoose }) {
  const { t } = useTranslation();
  const { ink } = useTheme().memberShades(member?.color);
  const { data, createdAt } = alert;
  // The row stands under its day.
  const clock = (at) => (dayOf(at) === dayOf(createdAt) ? formatClock(at) : formatMomentInSentence(at, now));
  const { title, body } = wordsOf(alert, clock, member);
  const note = noteOf(t, title, alert);

  return (
    <Pane padded={false} color={member?.color} style={FRAME}>
      <Tappable onPress={onPress} style={[WORDS, onChoose && { paddingRight: 0 }]}>
        <MemberAvatar member={member} />
        <Column $grow $gap={2}>
          <Txt weight={isNew ? 'semibold' : 'medium'} numberOfLines={data.kind === 'message' ? 4 : undefined}>
            {body}
          </Txt>
          {(isNew || Boolean(note)) && (
            <Inline $wrap $gap={6}>
              {isNew && <Pill tone="accent" label={t('alerts.inbox.new')} />}
              {note ? (
                <Txt variant="caption" color={ink} style={{ flexShrink: 1 }}>
                  {note}
                </Txt>
              ) : null}
            </Inline>
          )}
        </Column>
        <Icon name={kindOf(data).icon} size={20} color={ink} />
      </Tappable>
      {onChoose && (
        <IconButton
          plain
          icon="ellipsis-vertical"
          tone="soft"
          label={t('alerts.inbox.likeThis', { nickname: member.nickname })}
          onPress={onChoose}
        />
      )}
    </Pane>
  );
}
