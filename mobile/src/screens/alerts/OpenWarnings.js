import { kindOf } from '@family/rules/alerts/kinds';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { wordsOf } from '../../alerts/words';
import { useMember } from '../../api/status';
import { useAnswerWarning, useWarnings } from '../../api/warnings';
import { Icon } from '../../components/content/Icon';
import { Txt } from '../../components/content/Txt';
import { Button } from '../../components/controls/Button';
import { CallButton, DirectionsButton } from '../../components/controls/ContactButtons';
import { Pill } from '../../components/controls/Pill';
import { showFailure } from '../../components/feedback/toast';
import { Column, Inline } from '../../components/layout/Layout';
import { Pane } from '../../components/layout/Pane';
import { MemberAvatar } from '../../components/members/MemberAvatar';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../stores/session';
import { space } from '../../theme';
import { joinFacts } from '../../utils/joinFacts';
import { formatMoment, formatMomentInSentence } from '../../utils/time';

function Answer({ answeredBy, answeredAt, isMe, now }) {
  const { t } = useTranslation();
  const member = useMember(answeredBy);
  const words = isMe ? t('alerts.warning.youAreOnIt') : t('alerts.warning.isOnIt', { nickname: member?.nickname });
  return (
    <Pill
      icon="checkmark"
      color={member?.color}
      label={joinFacts(words, formatMoment(answeredAt, now))}
      style={{ alignSelf: 'flex-start' }}
    />
  );
}

function WarningCard({ warning }) {
  const { t } = useTranslation();
  const now = useNow();
  const answer = useAnswerWarning();
  const { id, notification, answeredBy } = warning;
  const isMine = useSession(({ userId }) => userId === answeredBy);
  const member = useMember(notification.data.userId);
  const { fill, ink } = useTheme().memberShades(member?.color);
  const { title, body } = wordsOf(notification, (moment) => formatMomentInSentence(moment, now), member);

  return (
    <Pane color={member?.color} style={!answeredBy && { borderColor: fill, borderWidth: 2 }}>
      <Inline $gap={space.medium} role={answeredBy ? undefined : 'alert'}>
        <MemberAvatar member={member} />
        <Column $grow $gap={2}>
          <Txt variant="caption" weight="semibold" color={ink}>
            {joinFacts(title, formatMoment(notification.createdAt, now))}
          </Txt>
          <Txt variant={answeredBy ? 'body' : 'strong'}>{body}</Txt>
        </Column>
        <Icon name={answeredBy ? kindOf(notification.data).icon : 'warning'} tone={answeredBy ? 'soft' : 'caution'} />
      </Inline>
      {answeredBy && <Answer {...warning} isMe={isMine} now={now} />}
      {(isMine || !answeredBy) && (
        <Inline $wrap>
          {!answeredBy && (
            <Button
              compact
              label={t('alerts.warning.onIt')}
              busy={answer.isPending}
              onPress={() => answer.mutate(id, { onError: showFailure })}
              style={{ flexGrow: 1 }}
            />
          )}
          <CallButton member={member} />
          <DirectionsButton to={member?.location} />
        </Inline>
      )}
    </Pane>
  );
}

/** Those that nobody has answered come first. */
export function OpenWarnings() {
  const warnings = sortBy(useWarnings(), ({ answeredBy }) => Boolean(answeredBy));
  return warnings.map((warning) => <WarningCard key={warning.id} warning={warning} />);
}
