import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pane } from '../../components/Pane';
import { useTodoProgress } from '../../components/entries/useToday';
import { Column, Inline } from '../../components/Layout';
import { MemberSummary } from '../../components/MemberSummary';
import { Pill } from '../../components/Pill';
import { Hairline } from '../../components/RowGroup';
import { SharingSwitchRow } from '../../components/SharingSwitchRow';
import { Tappable } from '../../components/Tappable';
import { UnreadPill } from '../../components/UnreadPill';
import { space } from '../../theme';
import { useSpotMaker } from './useSpotMaker';

function TodoPill({ member }) {
  const { t } = useTranslation();
  const { done, total } = useTodoProgress([member.id]);
  if (total === 0) return <Pill icon="checkbox-outline" label={t('status.noTodos')} />;
  const icon = done === total ? 'checkbox' : 'checkbox-outline';
  return <Pill icon={icon} color={member.color} label={t('status.todos', { done, total })} />;
}

export const MemberCard = memo(function MemberCard({ member, isMe }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const makeSpot = useSpotMaker(member);
  return (
    <Pane color={member.color} padded={false} role="group" aria-label={member.nickname}>
      <Tappable
        style={{ padding: space.base }}
        onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
      >
        <Column>
          <MemberSummary member={member} />
          <Inline $wrap>
            <TodoPill member={member} />
            <UnreadPill member={member} />
          </Inline>
        </Column>
      </Tappable>
      {makeSpot && (
        <Inline style={{ marginTop: -space.snug, paddingHorizontal: space.base, paddingBottom: space.tight }}>
          <Pill icon="add" label={t('status.makeSpot')} color={member.color} onPress={makeSpot} />
        </Inline>
      )}
      {isMe && (
        <>
          <Hairline />
          <SharingSwitchRow />
        </>
      )}
    </Pane>
  );
});
