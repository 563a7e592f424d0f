import { HOUR } from '@family/rules/time/durations';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { useEndSignIn, useSignIns } from '../../api/devices';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { confirmThen } from '../../components/feedback/confirm';
import { QueryState } from '../../components/feedback/QueryState';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../stores/session';
import { joinFacts } from '../../utils/joinFacts';
import { formatAge } from '../../utils/time';
import { useAccountExits } from './useAccountExits';

function DeviceRow({ signIn: { id, deviceName, lastUsedAt, isCurrent, isSharing } }) {
  const { t } = useTranslation();
  const now = useNow();
  const ending = useEndSignIn();
  const { askToSignOut } = useAccountExits();
  const name = deviceName ?? t('settings.devices.unnamed');

  // The server records a use once an hour.
  const lastUse =
    now - Date.parse(lastUsedAt) < HOUR
      ? t('settings.devices.usedLately')
      : t('settings.devices.lastUsed', { age: formatAge(lastUsedAt, now) });

  const askToEnd = () =>
    confirmThen(
      {
        title: t('settings.devices.question', { name }),
        confirmLabel: t('settings.devices.confirm'),
        sentences: [t('settings.devices.detail'), isSharing && t('settings.devices.stopsSharing')],
      },
      () => ending.mutateAsync(id),
    );

  return (
    <ListRow
      icon={isSharing ? 'navigate' : 'phone-portrait'}
      tone={isSharing ? 'good' : 'neutral'}
      title={name}
      detail={joinFacts(
        isCurrent ? t('settings.devices.current') : lastUse,
        isSharing && t('settings.devices.sharing'),
      )}
      trailing={
        <IconButton
          icon="log-out-outline"
          tone="danger"
          label={isCurrent ? t('settings.devices.endCurrent') : t('settings.devices.end', { name })}
          onPress={isCurrent ? askToSignOut : askToEnd}
        />
      }
    />
  );
}

export function Devices({ navigation }) {
  const { t } = useTranslation();
  const signIns = useSignIns();
  const memberId = useSession((session) => session.userId);
  return (
    <Screen title={t('settings.devices.title')} onRefresh={signIns.refetch}>
      <QueryState query={signIns}>
        {(all) => (
          <RowGroup note={t('settings.devices.note')}>
            {sortBy(all, ({ isCurrent }) => !isCurrent).map((signIn) => (
              <DeviceRow key={signIn.id} signIn={signIn} />
            ))}
          </RowGroup>
        )}
      </QueryState>
      <Button
        icon="qr-code-outline"
        label={t('settings.devices.add')}
        onPress={() => navigation.navigate('PairingCode', { memberId })}
      />
    </Screen>
  );
}
