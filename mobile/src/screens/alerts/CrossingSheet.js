import { wantsCrossing } from '@family/rules/alerts/choices';
import { useTranslation } from 'react-i18next';
import { useAlertChoices, useChangeChoices } from '../../api/alertChoices';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { QueryState } from '../../components/feedback/QueryState';
import { showFailure } from '../../components/feedback/toast';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Sheet } from '../../components/layout/Sheet';
import { MemberAvatar } from '../../components/members/MemberAvatar';

function Choices({ member, spot, type, open }) {
  const { t } = useTranslation();
  const query = useAlertChoices();
  const change = useChangeChoices(showFailure);
  const crossing = { memberId: member.id, spotId: spot.id, type };
  const names = { nickname: member.nickname, spot: spot.name };
  return (
    <QueryState query={query}>
      {() => (
        <RowGroup note={t('alerts.choices.note')}>
          <SwitchRow
            icon={type === 'arrive' ? 'enter' : 'exit'}
            color={member.color}
            title={t(`alerts.choices.when.${type}`, names)}
            value={wantsCrossing(query.choices.crossings, crossing)}
            onValueChange={(wanted) => change({ crossing: { ...crossing, wanted } })}
          />
          <ListRow
            leading={<MemberAvatar member={member} size={36} />}
            title={t('alerts.choices.about', { name: member.nickname })}
            onPress={() => open('MemberAlerts', { memberId: member.id })}
          />
          <ListRow
            icon="flag"
            title={t('alerts.choices.about', { name: spot.name })}
            onPress={() => open('SpotAlerts', { spotId: spot.id })}
          />
        </RowGroup>
      )}
    </QueryState>
  );
}

/** The reader's choices about one `crossing`, `{member, spot, type}`, from an alert of it. */
export function CrossingSheet({ crossing, navigation, onClose }) {
  const { t } = useTranslation();
  function open(...route) {
    onClose();
    navigation.navigate(...route);
  }
  return (
    <Sheet open={Boolean(crossing)} title={t('alerts.choices.sheet')} onClose={onClose}>
      {crossing && <Choices {...crossing} open={open} />}
    </Sheet>
  );
}
