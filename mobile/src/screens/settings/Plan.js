import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { useBilling } from '../../api/billing';
import { useMember } from '../../api/status';
import { Pane } from '../../components/layout/Pane';
import { IconTile } from '../../components/content/IconTile';
import { Column, Inline } from '../../components/layout/Layout';
import { MemberAvatar } from '../../components/members/MemberAvatar';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { Txt } from '../../components/content/Txt';
import { useSession } from '../../stores/session';
import { space } from '../../theme';
import { localTime } from '../../utils/time';
import { PlanOffer } from './PlanOffer';
import { TierTable } from './TierTable';

function CurrentPlan({ plan }) {
  const { t } = useTranslation();
  const isRegular = plan.tier === 'regular';
  const subscriber = useMember(isRegular ? plan.subscriberId : null);
  const isMine = useSession((session) => session.userId === subscriber?.id);
  const date = plan.expiresAt && localTime(plan.expiresAt).toLocaleString(DateTime.DATE_FULL);
  const who = subscriber && t(isMine ? 'plan.youSubscribe' : 'plan.subscribes', { name: subscriber.nickname });
  const details = isRegular ? [who, t('plan.until', { date })] : [date && t('plan.ended', { date }), t('plan.pitch')];

  return (
    <Pane color={subscriber?.color}>
      <Inline $gap={space.medium}>
        {subscriber ? (
          <MemberAvatar member={subscriber} size={56} />
        ) : (
          <IconTile icon={isRegular ? 'star' : 'star-outline'} size={56} />
        )}
        <Column $grow $gap={2}>
          <Txt variant="heading">{t(`plan.current.${plan.tier}`)}</Txt>
          <Txt variant="caption">{details.filter(Boolean).join(' ')}</Txt>
        </Column>
      </Inline>
    </Pane>
  );
}

export function Plan() {
  const { t } = useTranslation();
  const billing = useBilling();
  return (
    <Screen title={t('plan.title')} onRefresh={billing.refetch}>
      <QueryState query={billing}>
        {(status) => (
          <>
            <CurrentPlan plan={status.plan} />
            <TierTable current={status.plan.tier} />
            <PlanOffer status={status} />
            <Txt variant="caption" tone="soft">
              {t('plan.afterwards')}
            </Txt>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
