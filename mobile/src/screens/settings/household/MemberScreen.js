import { useTranslation } from 'react-i18next';
import { useMember, useStatus } from '../../../api/status';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';

/** A screen about one member, who may have gone. `titleOf` and its children are functions of that member. */
export function MemberScreen({ memberId, titleOf, children }) {
  const { t } = useTranslation();
  const status = useStatus();
  const member = useMember(memberId);
  return (
    <Screen title={member ? titleOf(member) : t('status.gone.header')}>
      <QueryState query={status}>
        {member ? (
          children(member)
        ) : (
          <EmptyState icon="person-outline" title={t('status.gone.title')} message={t('status.gone.message')} />
        )}
      </QueryState>
    </Screen>
  );
}
