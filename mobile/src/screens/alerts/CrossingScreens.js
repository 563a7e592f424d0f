import { SILENCE_HOURS } from '@family/rules/warnings/silence';
import { useTranslation } from 'react-i18next';
import { useAlertChoices, useChangeChoices } from '../../api/alertChoices';
import { useSpots } from '../../api/spots';
import { useMember, useStatus } from '../../api/status';
import { Txt } from '../../components/content/Txt';
import { Pill } from '../../components/controls/Pill';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { showFailure } from '../../components/feedback/toast';
import { Column, Inline } from '../../components/layout/Layout';
import { Screen } from '../../components/layout/Screen';
import { SectionLabel } from '../../components/layout/SectionLabel';
import { space } from '../../theme';
import { CrossingChoices } from './CrossingChoices';

function SilenceChoice({ member }) {
  const { t } = useTranslation();
  const { choices } = useAlertChoices();
  const change = useChangeChoices(showFailure);
  if (!choices) return null;
  const chosen = choices.silenceHours[member.id] ?? null;
  return (
    <Column $gap={space.small}>
      <SectionLabel>{t('alerts.silence.heading')}</SectionLabel>
      <Inline $wrap role="radiogroup" aria-label={t('alerts.silence.heading')}>
        {[null, ...SILENCE_HOURS].map((hours) => (
          <Pill
            key={hours}
            role="radio"
            label={hours ? t('common.time.hours', { count: hours }) : t('alerts.silence.never')}
            selected={hours === chosen}
            onPress={() => change({ silence: { memberId: member.id, hours } })}
          />
        ))}
      </Inline>
      <Txt variant="caption" tone="soft">
        {t('alerts.silence.note', { nickname: member.nickname })}
      </Txt>
    </Column>
  );
}

function ChoicesScreen({ name, query, children }) {
  const { t } = useTranslation();
  return (
    <Screen title={name ?? t('alerts.choices.title')} subtitle={name && t('alerts.choices.title')}>
      <QueryState query={query}>
        {name ? children : <EmptyState icon="notifications-off-outline" title={t('alerts.choices.gone')} />}
      </QueryState>
    </Screen>
  );
}

export function MemberAlerts({ route: { params } }) {
  const member = useMember(params.memberId);
  return (
    <ChoicesScreen name={member?.nickname} query={useStatus()}>
      <CrossingChoices memberId={params.memberId} />
      <SilenceChoice member={member} />
    </ChoicesScreen>
  );
}

export function SpotAlerts({ route: { params } }) {
  const query = useSpots();
  return (
    <ChoicesScreen name={query.spots.find(({ id }) => id === params.spotId)?.name} query={query}>
      <CrossingChoices spotId={params.spotId} />
    </ChoicesScreen>
  );
}
