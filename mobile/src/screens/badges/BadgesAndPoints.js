import { BADGES } from '@family/rules/entries/scoring';
import { useTranslation } from 'react-i18next';
import { Pane } from '../../components/layout/Pane';
import { Column } from '../../components/layout/Layout';
import { QueryState } from '../../components/feedback/QueryState';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { SectionLabel } from '../../components/layout/SectionLabel';
import { useSession } from '../../stores/session';
import { space } from '../../theme';
import { AwardRow, awardsOf } from './Awards';
import { BadgeShelf } from './BadgeShelf';
import { Standings } from './Standings';
import { useScores } from './useScores';

// Older ones can still be seen, and praised, on their member's page.
const RECENT_COUNT = 10;

export function BadgesAndPoints() {
  const { t } = useTranslation();
  const { query, members } = useScores();
  const myId = useSession((session) => session.userId);
  const me = members.find(({ id }) => id === myId);
  const recent = awardsOf(members).slice(0, RECENT_COUNT);
  const firstLevel = t('badges.points', { count: BADGES[0].points });

  return (
    <Screen title={t('badges.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        <Standings members={members} />
        {me && (
          <Column $gap={space.small}>
            <SectionLabel>{t('badges.gallery')}</SectionLabel>
            <Pane>
              <BadgeShelf member={me} />
            </Pane>
          </Column>
        )}
        <RowGroup title={t('badges.recent')}>
          {recent.map((award) => (
            <AwardRow key={award.key} award={award} />
          ))}
          {recent.length === 0 && <ListRow icon="ribbon-outline" title={t('badges.noneYet', { points: firstLevel })} />}
        </RowGroup>
      </QueryState>
    </Screen>
  );
}
