import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRemoveMember, useUpdateFamily } from '../../api/family';
import { useStatus } from '../../api/status';
import { confirmThen } from '../../components/feedback/confirm';
import { IconButton } from '../../components/controls/IconButton';
import { MemberAvatar } from '../../components/members/MemberAvatar';
import { QueryState } from '../../components/feedback/QueryState';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Sheet } from '../../components/layout/Sheet';

function RemoveButton({ member: { id, nickname: name } }) {
  const { t } = useTranslation();
  const removal = useRemoveMember();
  const question = {
    title: t('settings.removal.question', { name }),
    confirmLabel: t('settings.removal.confirm'),
    sentences: [t('settings.removal.detail', { name })],
  };
  return (
    <IconButton
      icon="person-remove-outline"
      tone="danger"
      label={t('settings.removal.action', { name })}
      onPress={() => confirmThen(question, () => removal.mutateAsync(id))}
    />
  );
}

/** The route says whether it is open, so that an organiser who wants to leave can be sent straight here. */
function HandOverRow({ others }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOpen = Boolean(useRoute().params?.handOver);
  const update = useUpdateFamily();
  const close = () => navigation.setParams({ handOver: undefined });

  function askToHandOver({ id, nickname: name }) {
    close();
    const question = {
      title: t('settings.handOver.question', { name }),
      confirmLabel: t('settings.handOver.confirm'),
      sentences: [t('settings.handOver.detail', { name })],
    };
    return confirmThen(question, () => update.mutateAsync({ organiserId: id }));
  }

  return (
    <>
      <ListRow
        icon="swap-horizontal"
        title={t('settings.handOver.action')}
        onPress={() => navigation.setParams({ handOver: 'yes' })}
      />
      <Sheet open={isOpen} title={t('settings.handOver.title')} onClose={close}>
        <RowGroup>
          {others.map((member) => (
            <ListRow
              key={member.id}
              leading={<MemberAvatar member={member} />}
              title={member.nickname}
              aria-label={t('settings.handOver.to', { name: member.nickname })}
              onPress={() => askToHandOver(member)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

export function MemberList({ user, family }) {
  const { t } = useTranslation();
  const status = useStatus();
  const isOrganiser = family.organiserId === user.id;
  const rolesOf = ({ id }) =>
    [id === user.id && t('common.you'), id === family.organiserId && t('settings.family.organiser')].filter(Boolean);

  return (
    <QueryState query={status}>
      {({ members }) => (
        <RowGroup title={t('settings.family.members')}>
          {members.map((member) => (
            <ListRow
              key={member.id}
              leading={<MemberAvatar member={member} />}
              title={member.nickname}
              detail={rolesOf(member).join(' · ')}
              trailing={isOrganiser && member.id !== user.id && <RemoveButton member={member} />}
            />
          ))}
          {isOrganiser && members.length > 1 && <HandOverRow others={members.filter(({ id }) => id !== user.id)} />}
        </RowGroup>
      )}
    </QueryState>
  );
}
