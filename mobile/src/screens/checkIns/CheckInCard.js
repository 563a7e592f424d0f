import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { useMember } from '../../api/status';
import { Icon } from '../../components/content/Icon';
import { IconLine } from '../../components/content/IconLine';
import { Txt } from '../../components/content/Txt';
import { Column, Inline } from '../../components/layout/Layout';
import { Pane } from '../../components/layout/Pane';
import { MemberAvatar } from '../../components/members/MemberAvatar';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../stores/session';
import { space } from '../../theme';
import { joinFacts } from '../../utils/joinFacts';
import { formatMoment } from '../../utils/time';
import { KIND_LOOKS } from './looks';

// Beyond this, whoever drives there should know how rough the position is.
const ROUGH_M = 100;

function describePosition({ kind, point, placeName }, t) {
  if (kind === 'request') return null;
  if (!point) return t('checkIns.noPosition');
  const roughness = point.accuracyM > ROUGH_M && t('checkIns.within', { metres: Math.round(point.accuracyM) });
  return joinFacts(placeName ?? t('checkIns.withPosition'), roughness);
}

/** What every check-in shows, in its sender's colour: what it is, when and where, and who has answered. */
export function CheckInCard({ checkIn, sender, title, children }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const now = useNow();
  const myId = useSession((session) => session.userId);
  const answerer = useMember(checkIn.answeredBy);
  const { icon, tone } = KIND_LOOKS[checkIn.kind];
  const alarm = checkIn.kind === 'help' && { borderWidth: 2, borderColor: tones.danger.fill };
  return (
    <Pane role="group" aria-label={title} color={sender.color} style={alarm}>
      <Inline $gap={space.medium}>
        <MemberAvatar member={sender} />
        <Column $grow $gap={1}>
          <Txt variant="heading" aria-live="polite">
            {title}
          </Txt>
          <Txt variant="caption" tone="soft">
            {joinFacts(formatMoment(checkIn.pressedAt, now), describePosition(checkIn, t))}
          </Txt>
        </Column>
        <Icon name={icon} size={24} tone={tone} />
      </Inline>
      {answerer && (
        <IconLine icon="checkmark-circle" tone="good" weight="semibold" aria-live="polite">
          {t(answerer.id === myId ? 'checkIns.youAnswered' : 'checkIns.answered', { nickname: answerer.nickname })}
        </IconLine>
      )}
      {children}
    </Pane>
  );
}
