import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { Pane } from '../../components/layout/Pane';
import { Icon } from '../../components/content/Icon';
import { Column, Inline } from '../../components/layout/Layout';
import { MemberAvatar } from '../../components/members/MemberAvatar';
import { Txt } from '../../components/content/Txt';
import { space } from '../../theme';
import { formatClock } from '../../utils/time';
import { iconOf } from './alertKinds';

/** One alert, in the colour of the member whom it is about. */
export function InboxRow({ alert: { title, body, data, createdAt }, member, onPress }) {
  const { t } = useTranslation();
  const { ink } = useTheme().memberShades(member?.color);
  const time = formatClock(createdAt);
  // A spot alert's own words already name the spot and the time.
  const note = data.kind === 'spot' ? data.late && t('alerts.inbox.late', { time }) : `${title} · ${time}`;

  return (
    <Pane color={member?.color} onPress={onPress} style={{ padding: space.medium, marginBottom: space.small }}>
      <Inline $gap={space.medium}>
        <MemberAvatar member={member} />
        <Column $grow $gap={2}>
          <Txt weight="medium" numberOfLines={data.kind === 'message' ? 4 : undefined}>
            {body}
          </Txt>
          {note ? (
            <Txt variant="caption" color={ink}>
              {note}
            </Txt>
          ) : null}
        </Column>
        <Icon name={iconOf(data)} size={20} color={ink} />
      </Inline>
    </Pane>
  );
}
