import { useTranslation } from 'react-i18next';
import { Column } from '../../components/layout/Layout';
import { QueryState } from '../../components/feedback/QueryState';
import { RowGroup } from '../../components/layout/RowGroup';
import { Txt } from '../../components/content/Txt';
import { space } from '../../theme';
import { AwardRow, awardsOf } from './Awards';
import { BadgeShelf } from './BadgeShelf';
import { useScores } from './useScores';

/** The section of Member Detail with one member's points and badges. */
export function MemberBadges({ memberId }) {
  const { t } = useTranslation();
  const { query, members } = useScores();
  const member = members.find(({ id }) => id === memberId);
  return (
    <QueryState query={query}>
      {member && (
        <Column>
          <Txt variant="heading" role="heading" aria-level={2}>
            {t('badges.heading')}
          </Txt>
          <RowGroup>
            <Column style={{ padding: space.large }}>
              <Txt variant="strong">
                {t('badges.totals', {
                  month: t('badges.points', { count: member.monthPoints }),
                  total: member.totalPoints,
                })}
              </Txt>
              <BadgeShelf member={member} />
            </Column>
            {awardsOf([member]).map((award) => (
              <AwardRow key={award.key} award={award} />
            ))}
          </RowGroup>
        </Column>
      )}
    </QueryState>
  );
}
