import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useChangeChoices } from '../../api/alertChoices';
import { useMe } from '../../api/me';
import { Txt } from '../../components/content/Txt';
import { Pill } from '../../components/controls/Pill';
import { Banner } from '../../components/feedback/Banner';
import { QueryState } from '../../components/feedback/QueryState';
import { showFailure } from '../../components/feedback/toast';
import { Column, Inline } from '../../components/layout/Layout';
import { RowGroup } from '../../components/layout/RowGroup';
import { SectionLabel } from '../../components/layout/SectionLabel';
import { MemberAvatar } from '../../components/members/MemberAvatar';
import { space } from '../../theme';
import { TOGGLE_OF, useCrossings } from './useCrossings';

function PairRow({ pair: { member, spot, crossings }, isBySpot, choose }) {
  const { t } = useTranslation();
  return (
    <Inline $wrap style={{ minHeight: 56, paddingHorizontal: space.large, paddingVertical: 6 }}>
      <Inline $gap={space.medium} style={{ flexGrow: 1, flexBasis: 120 }}>
        {!isBySpot && <MemberAvatar member={member} size={36} />}
        <Txt weight="medium" style={{ flex: 1 }}>
          {isBySpot ? spot.name : member.nickname}
        </Txt>
      </Inline>
      <Inline $wrap $gap={6}>
        {crossings.map((crossing) => (
          <Pill
            key={crossing.type}
            label={t(`alerts.choices.${crossing.type}`)}
            aria-label={t(`alerts.choices.when.${crossing.type}`, { nickname: member.nickname, spot: spot.name })}
            icon={crossing.wanted ? 'checkmark' : 'close'}
            color={member.color}
            selected={crossing.wanted}
            onPress={() => choose({ ...crossing, wanted: !crossing.wanted })}
          />
        ))}
        {crossings.length === 0 && (
          <Txt variant="caption" tone="soft">
            {t('alerts.choices.unwatched')}
          </Txt>
        )}
      </Inline>
    </Inline>
  );
}

/** A switch in Settings outranks these choices, which would otherwise seem to do nothing. */
function SwitchedOff() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useMe();
  const off = Object.values(TOGGLE_OF).filter((toggle) => user?.notify[toggle] === false);
  return off.length === 0 ? null : (
    <Banner
      message={t(`alerts.choices.off.${off.length > 1 ? 'both' : off[0]}`)}
      actionLabel={t('alerts.inbox.choose')}
      onAction={() => navigation.navigate('AlertToggles')}
    />
  );
}

/** Which arrivals and departures the reader hears of, for one `memberId` at each spot or each member at one `spotId`. */
export function CrossingChoices(scope) {
  const { t } = useTranslation();
  const { query, pairs, summary } = useCrossings(scope);
  const change = useChangeChoices(showFailure);
  const choose = (crossing) => change({ crossing });
  return (
    <QueryState query={query}>
      <SwitchedOff />
      <Column $gap={space.small}>
        <SectionLabel>{t('alerts.choices.heading')}</SectionLabel>
        <Inline $wrap>
          {['everything', 'nothing'].map((all) => (
            <Pill
              key={all}
              label={t(`alerts.choices.${all}`)}
              selected={summary === all}
              onPress={() => choose({ ...scope, wanted: all === 'everything' })}
            />
          ))}
        </Inline>
        {pairs.length > 0 && (
          <RowGroup>
            {pairs.map((pair) => (
              <PairRow key={pair.member.id + pair.spot.id} pair={pair} isBySpot={!scope.spotId} choose={choose} />
            ))}
          </RowGroup>
        )}
        <Txt variant="caption" tone="soft">
          {t('alerts.choices.note')}
        </Txt>
      </Column>
    </QueryState>
  );
}
