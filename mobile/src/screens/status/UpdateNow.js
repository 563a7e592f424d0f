import { SECOND } from '@family/rules/time/durations';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFixRequest } from '../../api/status';
import { IconLine } from '../../components/content/IconLine';
import { Button } from '../../components/controls/Button';
import { Column } from '../../components/layout/Layout';
import { space } from '../../theme';
import { formatClock } from '../../utils/time';

// A satellite fix from cold takes about this long.
const PATIENCE_MS = 30 * SECOND;

const LOOKS = {
  waiting: { icon: 'hourglass-outline', tone: 'soft' },
  answered: { icon: 'checkmark-circle-outline', tone: 'good' },
  unanswered: { icon: 'warning-outline', tone: 'caution' },
  failed: { icon: 'cloud-offline-outline', tone: 'danger' },
};

/** The phone may give a fix that it took a moment before it was asked, or have answered someone else's request. */
const hasAnswered = ({ heardAt }, { requestedAt, heardBefore }) =>
  Boolean(heardAt) && (heardAt !== heardBefore || heardAt >= requestedAt);

function useUpdate(member) {
  const request = useFixRequest();
  const [asked, setAsked] = useState(null);
  const isWaiting = request.isSuccess && !asked?.isOverdue;
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setTimeout(() => setAsked((it) => ({ ...it, isOverdue: true })), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);

  function ask() {
    setAsked({ heardBefore: member.heardAt });
    request.mutate([member.id]);
  }

  if (request.isIdle) return { ask };
  if (request.isError) return { ask, state: 'failed' };
  if (hasAnswered(member, { ...asked, ...request.data?.[0] })) return { ask, state: 'answered' };
  return { ask, state: asked.isOverdue ? 'unanswered' : 'waiting' };
}

/** Asks another member's phone for a new fix, and says whether it answered. Is nothing while they are hidden. */
export function UpdateNow({ member }) {
  const { t } = useTranslation();
  const { ask, state } = useUpdate(member);
  if (!member.shareLocation) return null;
  const facts = { nickname: member.nickname, time: member.heardAt && formatClock(member.heardAt) };
  return (
    <Column $gap={space.small}>
      <Button
        compact
        kind="quiet"
        icon="refresh"
        label={t('status.update.ask')}
        busy={state === 'waiting'}
        onPress={ask}
      />
      {state && (
        <IconLine role="status" aria-live="polite" {...LOOKS[state]}>
          {t(`status.update.${state}`, facts)}
        </IconLine>
      )}
    </Column>
  );
}
