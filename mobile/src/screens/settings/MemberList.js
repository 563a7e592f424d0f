import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUpdateFamily } from '../../api/family';
import { useStatus } from '../../api/status';
import { confirmThen } from '../../components/feedback/confirm';
import { IconButton } from '../../components/controls/IconButton';
import { MemberAvatar } from '../../components/members/MemberAvatar';
import { readinessOf } from '../../components/members/readiness';
import { QueryState } from '../../components/feedback/QueryState';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Sheet } from '../../components/layout/Sheet';
import { joinFacts } from '../../utils/joinFacts';
import { successorsOf } from './household/successors';
import { useRemoval } from './household/useRemoval';

function MemberRow({ member, user, family }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askToRemove = useRemoval(member);
  const { id, nickname: name } = member;
  const { isReady, missing } = readinessOf(member);
  const roles = joinFacts(
    id === user.id && t('common.you'),
    id === family.organiserId && t('settings.family.organiser'),
  );

  const controls =
    member.hasAddress === false
      ? { onPress: () => navigation.navigate('ManagedMember', { memberId: id }) }
      : {
          trailing: (
            <IconButton
              icon="person-remove-outline"
              tone="danger"
              label={t('settings.removal.action', { name })}
              onPress={askToRemove}
            />
          ),
        };
  return (
    <ListRow
      leading={<MemberAvatar member={member} />}
      title={name}
      detail={[roles, isReady ? t('household.readiness.ready') : missing].filter(Boolean).join('\n')}
      {...(family.organiserId === user.id && id !== user.id && controls)}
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
  const navigation = useNavigation();
  const status = useStatus();
  const isOrganiser = family.organiserId === user.id;
  const successors = successorsOf(user, status.data?.members ?? []);

  return (
    <QueryState query={status}>
      {({ members }) => (
        <RowGroup title={t('settings.family.members')}>
          {members.map((member) => (
            <MemberRow key={member.id} member={member} user={user} family={family} />
          ))}
          {isOrganiser && (
            <ListRow
              icon="person-add"
              title={t('household.add.title')}
              detail={t('household.add.rowDetail')}
              onPress={() => navigation.navigate('AddMember')}
            />
          )}
          {isOrganiser && successors.length > 0 && <HandOverRow others={successors} />}
        </RowGroup>
      )}
    </QueryState>
  );
}
