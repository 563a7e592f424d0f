import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTestAlert } from '../../api/notifications';
import { useMembers } from '../../api/status';
import { Icon } from '../../components/content/Icon';
import { Txt } from '../../components/content/Txt';
import { IconButton } from '../../components/controls/IconButton';
import { showFailure } from '../../components/feedback/toast';
import { Column, Inline } from '../../components/layout/Layout';
import { ListRow } from '../../components/layout/ListRow';
import { Pane } from '../../components/layout/Pane';
import { Hairline } from '../../components/layout/RowGroup';
import { MemberAvatar } from '../../components/members/MemberAvatar';
import { readinessOf } from '../../components/members/readiness';
import { shareFromHere } from '../../sync/location/sharingSwitch';
import { space, TARGET } from '../../theme';
import { saveProgress, useFirstSteps } from './useFirstSteps';

function Step({ name, isDone, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={
        <Icon name={isDone ? 'checkmark-circle' : 'ellipse-outline'} size={22} tone={isDone ? 'good' : 'soft'} />
      }
      title={t(`household.firstSteps.${name}.${isDone ? 'done' : 'open'}`)}
      onPress={isDone ? undefined : onPress}
      style={{ minHeight: TARGET, paddingVertical: 0 }}
    />
  );
}

function PhoneReadiness({ member }) {
  const { t } = useTranslation();
  const { isReady, missing } = readinessOf(member);
  const state = (isReady && 'ready') || (member.hasPhone === false ? 'noPhone' : 'notReady');
  return (
    <Inline>
      <MemberAvatar member={member} size={26} />
      <Txt variant="caption" tone={{ ready: 'good', noPhone: 'soft' }[state]} style={{ flex: 1 }}>
        {t(`household.firstSteps.${state}`, { name: member.nickname, missing })}
      </Txt>
    </Inline>
  );
}

/** What a new family has left to do before its first arrival alert. It ticks itself off, and then goes. */
export function FirstSteps() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const steps = useFirstSteps();
  const members = useMembers();
  const testAlert = useTestAlert();
  if (!steps) return null;

  const actions = {
    members: () => navigation.navigate('FamilySettings'),
    sharing: () => shareFromHere().catch(showFailure),
    spot: () => navigation.navigate('SpotEditor', { name: t('household.firstSteps.home') }),
    test: () => testAlert.mutateAsync().then(() => saveProgress({ isTested: true }), showFailure),
  };
  const title = t('household.firstSteps.title');

  return (
    <Pane padded={false} role="region" aria-label={title}>
      <Inline style={{ paddingLeft: space.large, paddingRight: space.xsmall, paddingTop: space.xsmall }}>
        <Txt variant="heading" role="heading" aria-level={2} style={{ flex: 1 }}>
          {title}
        </Txt>
        <IconButton
          plain
          icon="close"
          tone="soft"
          label={t('household.firstSteps.hide')}
          onPress={() => saveProgress({ isClosed: true })}
        />
      </Inline>
      {Object.entries(steps).map(([name, isDone]) => (
        <Step key={name} name={name} isDone={isDone} onPress={actions[name]} />
      ))}
      <Hairline />
      <Column $gap={space.small} style={{ paddingHorizontal: space.large, paddingVertical: space.medium }}>
        {members.map((member) => (
          <PhoneReadiness key={member.id} member={member} />
        ))}
      </Column>
    </Pane>
  );
}
