import { ALERT_TOGGLES } from '@family/rules/accounts/accountSchemas';
import { useTranslation } from 'react-i18next';
import { useMe, useUpdateMe } from '../../api/me';
import { showFailure } from '../../components/feedback/toast';
import { NotificationsBanner } from '../../components/sharing/NotificationsBanner';
import { QueryState } from '../../components/feedback/QueryState';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { MemberAvatar } from '../../components/members/MemberAvatar';
import { ChoicesRow } from './ChoicesRow';
import { DeliveryRows } from './DeliveryRows';
import { QuietHours } from './QuietHours';
import { useOthersWithPhones } from './useCrossings';

const ICONS = {
  arrivals: 'enter',
  departures: 'exit',
  entries: 'calendar',
  todos: 'checkmark-circle',
  messages: 'chatbubble',
  family: 'people',
  warnings: 'warning',
};

function AlertToggle({ name, isOn }) {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useUpdateMe();
  return (
    <SwitchRow
      icon={ICONS[name]}
      title={t(`alerts.toggles.${name}.title`)}
      detail={t(`alerts.toggles.${name}.detail`)}
      value={isPending ? variables.notify[name] : isOn}
      onValueChange={(value) => mutate({ notify: { [name]: value } }, { onError: showFailure })}
    />
  );
}

export function AlertSettings() {
  const { t } = useTranslation();
  const me = useMe();
  const others = useOthersWithPhones();
  return (
    <Screen title={t('alerts.toggles.title')}>
      <NotificationsBanner />
      <QueryState query={me}>
        {({ user }) => (
          <RowGroup title={t('alerts.toggles.heading')} note={t('alerts.toggles.note')}>
            {ALERT_TOGGLES.map((name) => (
              <AlertToggle key={name} name={name} isOn={user.notify[name] ?? true} />
            ))}
          </RowGroup>
        )}
      </QueryState>
      {others.length > 0 && (
        <RowGroup title={t('alerts.choices.byMember')}>
          {others.map((member) => (
            <ChoicesRow
              key={member.id}
              memberId={member.id}
              title={member.nickname}
              leading={<MemberAvatar member={member} size={36} />}
            />
          ))}
        </RowGroup>
      )}
      <QuietHours />
      <DeliveryRows />
    </Screen>
  );
}
