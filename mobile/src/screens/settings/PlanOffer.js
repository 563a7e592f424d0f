import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { buyPlan, restorePlan, sellerOf, usePrice } from '../../api/billing';
import { ApiError } from '../../api/client';
import { Banner } from '../../components/feedback/Banner';
import { Button } from '../../components/controls/Button';
import { showFailure } from '../../components/feedback/toast';
import { Txt } from '../../components/content/Txt';
import { store } from '../../device/purchases';
import { useSession } from '../../stores/session';

const OUTCOME_TONES = { upgraded: 'good', pending: 'accent', nothing: 'accent' };

function Outcome({ attempt }) {
  const { t } = useTranslation();
  const { error, data: outcome, variables: action } = attempt;
  if (error) {
    return (
      <Banner
        tone="danger"
        title={t('plan.failed')}
        message={error instanceof ApiError ? error.message : t('plan.storeFailed')}
        actionLabel={t('common.retry')}
        onAction={() => attempt.mutate(action)}
      />
    );
  }
  return OUTCOME_TONES[outcome] ? <Banner tone={OUTCOME_TONES[outcome]} message={t(`plan.${outcome}`)} /> : null;
}

/** Buying, restoring and managing the subscription, or why this device cannot. */
export function PlanOffer({ status }) {
  const { t } = useTranslation();
  const seller = sellerOf(status);
  const { data: price } = usePrice(status);
  const isFree = status.plan.tier === 'free';
  const isSubscriber = useSession((session) => session.userId === status.plan.subscriberId);
  const attempt = useMutation({
    mutationFn: (action) => action(status),
    onSuccess: (outcome) => outcome === 'upgraded' && AccessibilityInfo.announceForAccessibility(t('plan.upgraded')),
  });
  const running = (action) => ({
    busy: attempt.isPending && attempt.variables === action,
    onPress: () => attempt.isPending || attempt.mutate(action),
  });

  if (seller === 'operator' || seller === 'otherDevice') {
    const stores = status.shop?.stores.length === 1 ? status.shop.stores[0] : undefined;
    const message = t(`plan.${seller}.detail`, { context: stores });
    return isFree ? <Banner tone="accent" title={t(`plan.${seller}.title`)} message={message} /> : null;
  }

  return (
    <>
      <Outcome attempt={attempt} />
      {isFree && (
        <>
          <Button icon="star" label={t('plan.buy')} {...running(buyPlan)} />
          <Txt variant="caption" tone="soft" align="center">
            {seller === 'local' ? t('plan.localTerms') : t(price ? 'plan.pricedTerms' : 'plan.terms', { price })}
          </Txt>
        </>
      )}
      {seller === 'store' && isSubscriber && (
        <Button
          kind="quiet"
          label={t('plan.manage')}
          onPress={() => store.openSubscriptions(status.shop.productId).catch(showFailure)}
        />
      )}
      <Button kind="link" label={t('plan.restore')} {...running(restorePlan)} />
    </>
  );
}
