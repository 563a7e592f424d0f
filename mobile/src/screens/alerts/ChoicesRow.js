import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { useCrossings } from './useCrossings';

/** Says what the reader hears of one `memberId` or `spotId`, and leads to their choices. */
export function ChoicesRow({ memberId, spotId, ...row }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, summary } = useCrossings({ memberId, spotId });
  const route = memberId ? ['MemberAlerts', { memberId }] : ['SpotAlerts', { spotId }];
  const hours = query.choices?.silenceHours[memberId];
  return (
    <ListRow
      detail={hours && t('alerts.silence.after', { count: hours })}
      value={query.data && t(`alerts.choices.${summary}`)}
      onPress={() => navigation.navigate(...route)}
      {...row}
    />
  );
}

/** For a member's or a spot's own screen. */
export function MyAlerts(scope) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ChoicesRow {...scope} icon="notifications" title={t('alerts.choices.title')} />
    </RowGroup>
  );
}
