import { ACCENT_COLORS } from '@family/rules/accounts/palette';
import Color from 'color';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { AccentFill } from '../../components/controls/AccentFill';
import { Column, Inline } from '../../components/layout/Layout';
import { MemberAvatar } from '../../components/members/MemberAvatar';
import { Txt } from '../../components/content/Txt';
import { space } from '../../theme';
import { formatClock } from '../../utils/time';
import { UnsentMark } from './UnsentMark';
import { VoiceClip } from './VoiceClip';
import { nameOf } from './wording';

const AVATAR_SIZE = 32;
const BUBBLE = { maxWidth: '84%', borderRadius: 22, paddingHorizontal: 14, paddingVertical: 9 };
const TAIL_CORNER = 6;
// The accent's blue end is too light under a paragraph of white text.
const OWN_GRADIENT = [ACCENT_COLORS[0], Color(ACCENT_COLORS[1]).darken(0.15).hex()];

function Content({ message, ink, tone }) {
  if (message.kind === 'voice') return <VoiceClip message={message} ink={ink} />;
  return (
    <Txt selectable tone={tone}>
      {message.text}
    </Txt>
  );
}

const SentTime = ({ message, style }) => (
  <Txt variant="tiny" weight="medium" tone="soft" style={style}>
    {formatClock(message.sendAt)}
  </Txt>
);

function OwnMessage({ message, closesRun }) {
  const { color } = useTheme();
  const { operation } = message;
  return (
    <Column $gap={space.xsmall} style={{ alignItems: 'flex-end' }}>
      <AccentFill colors={OWN_GRADIENT} style={[BUBBLE, { borderBottomRightRadius: TAIL_CORNER }]}>
        <Content message={message} ink={color.onAccent} tone="onAccent" />
      </AccentFill>
      {operation && (
        <Column $gap={0} style={{ maxWidth: BUBBLE.maxWidth, alignItems: 'flex-end' }}>
          <UnsentMark operation={operation} />
        </Column>
      )}
      {!operation && closesRun && <SentTime message={message} />}
    </Column>
  );
}

function OthersMessage({ message, sender, showsName, closesRun }) {
  const shades = useTheme().memberShades(sender?.color);
  const look = { backgroundColor: shades.wash, borderColor: shades.edge, borderWidth: 1 };
  return (
    <Column $gap={space.xsmall}>
      <Inline style={{ alignItems: 'flex-end' }}>
        <View style={{ width: AVATAR_SIZE }}>{closesRun && <MemberAvatar member={sender} size={AVATAR_SIZE} />}</View>
        <View style={[BUBBLE, look, { flexShrink: 1, borderBottomLeftRadius: TAIL_CORNER }]}>
          {showsName && (
            <Txt variant="caption" weight="semibold" color={shades.ink} numberOfLines={1}>
              {nameOf(sender)}
            </Txt>
          )}
          <Content message={message} ink={shades.ink} />
        </View>
      </Inline>
      {closesRun && <SentTime message={message} style={{ marginLeft: AVATAR_SIZE + space.medium }} />}
    </Column>
  );
}

export const MessageRow = memo(function MessageRow({ message, sender, isMine, namesSender, opensRun, closesRun }) {
  return (
    <View role="group" aria-label={nameOf(sender)} style={{ marginTop: opensRun ? space.medium : 3 }}>
      {isMine ? (
        <OwnMessage message={message} closesRun={closesRun} />
      ) : (
        <OthersMessage message={message} sender={sender} showsName={namesSender && opensRun} closesRun={closesRun} />
      )}
    </View>
  );
});
