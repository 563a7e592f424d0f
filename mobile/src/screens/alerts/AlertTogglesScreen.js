import { ALERT_TOGGLES } from '@family/rules/accounts/accountSchemas';
import { useTranslation } from 'react-i18next';
import { useMe, useUpdateMe } from '../../api/me';
import { showFailure } from '../../components/feedback/toast';
import { NotificationsBanner } from '../../components/sharing/NotificationsBanner';
import { QueryState } from '../../components/feedback/QueryState';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { DEVICE_KIND } from '../../device/locationAccess';

const ICONS = {
  arrivals: 'enter',
  departures: 'exit',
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

export function AlertTogglesScreen() {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Screen title={t('alerts.toggles.title')}>
      <NotificationsBanner />
      <QueryState query={me}>
        {({ user }) => (
          <RowGroup title={t('alerts.toggles.heading')} note={t('alerts.toggles.note')}>
            {ALERT_TOGGLES.map((name) => (
              <AlertToggle key={name} name={name} isOn={user.notify[name]} />
            ))}
          </RowGroup>
        )}
      </QueryState>
      <RowGroup>
        <ListRow
          icon="time"
          tone="neutral"
          title={t('alerts.delay.title', { context: DEVICE_KIND })}
          detail={t('alerts.delay.detail', { context: DEVICE_KIND })}
        />
      </RowGroup>
    </Screen>
  );
}
