import { BADGES } from '@family/rules/entries/scoring';
import orderBy from 'lodash/orderBy';
import { useTranslation } from 'react-i18next';
import { usePraise } from '../../api/leaderboard';
import { useMembers } from '../../api/status';
import { Button } from '../../components/controls/Button';
import { IconLine } from '../../components/content/IconLine';
import { Column, Inline } from '../../components/layout/Layout';
import { showFailure } from '../../components/feedback/toast';
import { Pill } from '../../components/controls/Pill';
import { Txt } from '../../components/content/Txt';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../stores/session';
import { space, useTextScale } from '../../theme';
import { formatDay } from '../../utils/time';
import { Medal } from './Medal';

/** Every badge that these members hold, newest first, each with its `member`. */
export const awardsOf = (members) =>
  orderBy(
    members.flatMap((member) => member.badges.map((badge) => ({ ...badge, member, key: member.id + badge.badgeCode }))),
    ['awardedAt', ({ badgeCode }) => BADGES.findIndex((badge) => badge.badgeCode === badgeCode)],
    ['desc', 'desc'],
  );

/** A badge that was earned, who has praised it, and a way to join them unless it is one's own. */
export function AwardRow({ award: { member, badgeCode, awardedAt, praisedBy } }) {
  const { t } = useTranslation();
  const now = useNow();
  const textScale = useTextScale();
  const myId = useSession((session) => session.userId);
  const praisers = useMembers().filter(({ id }) => praisedBy.includes(id));
  const praise = usePraise(member.id, badgeCode);
  const words = { nickname: member.nickname, badge: t(`badges.names.${badgeCode}`) };
  const hasPraised = praisedBy.includes(myId);

  return (
    <Inline $wrap $gap={space.medium} style={{ paddingHorizontal: space.large, paddingVertical: space.medium }}>
      <Medal badgeCode={badgeCode} color={member.color} size={44} />
      <Column $gap={1} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 95 * textScale }}>
        <Txt weight="medium">{t('badges.award', words)}</Txt>
        <Txt variant="caption" tone="soft">
          {formatDay(awardedAt, now)}
        </Txt>
        {praisers.length > 0 && (
          <IconLine icon="heart">
            {t('badges.praisedBy', { names: praisers.map(({ nickname }) => nickname).join(', ') })}
          </IconLine>
        )}
      </Column>
      {hasPraised && <Pill icon="heart" tone="accent" label={t('badges.praised')} />}
      {!hasPraised && member.id !== myId && (
        <Button
          compact
          kind="quiet"
          label={t('badges.praise')}
          aria-label={t('badges.praiseLabel', words)}
          busy={praise.isPending}
          onPress={() => praise.mutate(undefined, { onError: showFailure })}
        />
      )}
    </Inline>
  );
}
