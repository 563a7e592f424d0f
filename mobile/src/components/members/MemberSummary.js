import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useSession } from '../../stores/session';
import { NARROW_WINDOW, space, useTextScale } from '../../theme';
import { Column, Inline } from '../layout/Layout';
import { Pill } from '../controls/Pill';
import { PresenceAvatar } from './PresenceAvatar';
import { Txt } from '../content/Txt';
import { Whereabouts } from './Whereabouts';

/** Who a member is, where they are and how sure that is. `aside` goes at the end of the name's line. */
export function MemberSummary({ member, aside }) {
  const { t } = useTranslation();
  const shades = useTheme().memberShades(member.color);
  const isMe = useSession((session) => session.userId === member.id);
  // On a small phone, or in large text, the facts need the card's whole width.
  const isCramped = useWindowDimensions().width / useTextScale() < NARROW_WINDOW;

  const name = (
    <Inline $wrap style={{ justifyContent: 'space-between', rowGap: space.xsmall }}>
      <Inline $wrap style={{ flexShrink: 1, rowGap: 0 }}>
        <Txt variant="heading" color={shades.ink} style={{ flexShrink: 1 }}>
          {member.nickname}
        </Txt>
        {isMe && <Pill label={t('common.you')} color={member.color} />}
      </Inline>
      {aside}
    </Inline>
  );
  const facts = <Whereabouts member={member} />;

  return (
    <Column $gap={space.small}>
      <Inline $gap={space.medium} style={{ alignItems: isCramped ? 'center' : 'flex-start' }}>
        <PresenceAvatar member={member} size={isCramped ? 48 : 66} />
        <Column $grow $gap={2}>
          {name}
          {!isCramped && facts}
        </Column>
      </Inline>
      {isCramped && facts}
    </Column>
  );
}
