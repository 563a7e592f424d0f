import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReplaceInvite } from '../../api/family';
import { useMe } from '../../api/me';
import { Button } from '../../components/controls/Button';
import { confirmThen } from '../../components/feedback/confirm';
import { InviteCard } from '../../components/members/InviteCard';
import { QueryState } from '../../components/feedback/QueryState';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { DeleteAccountRow, LeaveFamilyRow } from './ExitRows';
import { FamilyNameSheet } from './FamilyNameSheet';
import { MemberList } from './MemberList';
import { TimeZoneSheet } from './TimeZoneSheet';
import { zoneLabel } from './timeZones';

function NewCodeButton() {
  const { t } = useTranslation();
  const replacement = useReplaceInvite();
  const question = {
    title: t('settings.newCode.question'),
    confirmLabel: t('settings.newCode.confirm'),
    sentences: [t('settings.newCode.detail')],
  };
  return (
    <Button
      kind="link"
      label={t('settings.newCode.action')}
      busy={replacement.isPending}
      onPress={() => confirmThen(question, replacement.mutateAsync)}
    />
  );
}

function FamilyDetails({ family, isOrganiser }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const opens = (name) => (isOrganiser ? () => setSheet(name) : undefined);
  return (
    <>
      <RowGroup note={t(isOrganiser ? 'settings.timeZone.note' : 'settings.family.organisersOnly')}>
        <ListRow icon="home" title={t('settings.family.name')} detail={family.name} onPress={opens('name')} />
        <ListRow
          icon="globe"
          title={t('settings.timeZone.title')}
          detail={zoneLabel(family.timeZone)}
          onPress={opens('zone')}
        />
      </RowGroup>
      {sheet === 'name' && <FamilyNameSheet name={family.name} onClose={close} />}
      {sheet === 'zone' && <TimeZoneSheet current={family.timeZone} onClose={close} />}
    </>
  );
}

export function FamilySettings() {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Screen title={t('settings.family.title')}>
      <QueryState query={me}>
        {({ user, family }) =>
          family && (
            <>
              <MemberList user={user} family={family} />
              <FamilyDetails family={family} isOrganiser={family.organiserId === user.id} />
              <InviteCard>
                <NewCodeButton />
              </InviteCard>
              <RowGroup>
                <LeaveFamilyRow user={user} family={family} />
                <DeleteAccountRow />
              </RowGroup>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
