import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import NoticeLayer from 'react-native-toast-message';
import { styled, useTheme } from 'styled-components/native';
import { corner, space } from '../theme';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { MemberAvatar } from './MemberAvatar';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

const ICONS = { accent: 'notifications', good: 'checkmark-circle', caution: 'warning', danger: 'alert-circle' };

/** Shows `{title, message, tone, icon, member, onPress}` at the top for a few seconds. With `member`, in their colour. */
export function showNotice(notice) {
  const isBrief = notice.tone === 'good' && !notice.onPress;
  NoticeLayer.show({ type: 'notice', props: notice, visibilityTime: isBrief ? 2500 : 6000 });
  AccessibilityInfo.announceForAccessibility([notice.title, notice.message].filter(Boolean).join('. '));
}

export const showFailure = (error) => showNotice({ tone: 'danger', title: error.message });

const Slip = styled(Tappable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.snug}px;
  width: 92%;
  padding: ${space.snug}px;
  border-radius: ${corner.card}px;
  border-width: 1px;
  border-color: ${({ $shades }) => $shades.edge};
  background-color: ${({ theme }) => theme.color.card};
`;

function Notice({ title, message, tone = 'accent', icon, member, onPress }) {
  const theme = useTheme();
  const open = () => {
    NoticeLayer.hide();
    onPress?.();
  };
  return (
    <Slip
      role="alert"
      $shades={member ? theme.memberShades(member.color) : theme.tones[tone]}
      style={{ boxShadow: theme.glow.strong }}
      onPress={open}
    >
      {member ? <MemberAvatar member={member} /> : <IconTile icon={icon ?? ICONS[tone]} tone={tone} />}
      <Column $grow $gap={0}>
        {title ? <Txt variant="strong">{title}</Txt> : null}
        {message ? (
          <Txt variant="caption" numberOfLines={3}>
            {message}
          </Txt>
        ) : null}
      </Column>
    </Slip>
  );
}

// The library keeps a hidden notice mounted off screen, where a screen reader would still find it.
const LAYOUTS = { notice: ({ isVisible, props }) => (isVisible ? <Notice {...props} /> : null) };

/** Mounted once, at the app's root. */
export function NoticeHost() {
  const insets = useSafeAreaInsets();
  return <NoticeLayer type="notice" config={LAYOUTS} topOffset={insets.top + space.tight} />;
}
