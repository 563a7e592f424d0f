import { t } from '../../i18n';

/** `{isReady, missing}`: whether a member's phone will cause arrival alerts, and if not, what is missing in words. */
export function readinessOf({ hasPhone, shareLocation, issue, location }) {
  const notReady = (missing) => ({ isReady: false, missing });
  if (hasPhone === false) return notReady(t('household.readiness.noPhone'));
  if (!shareLocation) return notReady(t('household.readiness.notSharing'));
  if (issue) return notReady(t(`status.why.${issue}`));
  return location ? { isReady: true } : notReady(t('household.readiness.waiting'));
}
