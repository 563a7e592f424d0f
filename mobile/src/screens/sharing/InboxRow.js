import { useTheme } from 'styled-components/native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Inline } from '../../components/Layout';
import { MemberAvatar } from '../../components/MemberAvatar';
import { Txt } from '../../components/Txt';
import { space } from '../../theme';
import { formatClock } from '../../utils/time';
import { iconOf } from './alertKinds';

/** One alert, in the colour of the member whom it is about. */
export function InboxRow({ alert: { title, body, data, createdAt }, member, onPress }) {
  const { ink } = useTheme().memberShades(member?.color);
  const time = formatClock(createdAt);
  return (
    <Card
      color={member?.color}
      aria-label={`${title}, ${body}, ${time}`}
      onPress={onPress}
      style={{ padding: space.snug, marginBottom: space.tight }}
    >
      <Inline $gap={space.snug}>
        <MemberAvatar member={member} />
        <Column $grow $gap={2}>
          <Inline $gap={6}>
            <Icon name={iconOf(data)} size={15} color={ink} />
            <Txt variant="caption" weight="semibold" color={ink} numberOfLines={1} style={{ flex: 1 }}>
              {title}
            </Txt>
            <Txt variant="caption" tone="soft">
              {time}
            </Txt>
          </Inline>
          <Txt numberOfLines={3}>{body}</Txt>
        </Column>
      </Inline>
    </Card>
  );
}
