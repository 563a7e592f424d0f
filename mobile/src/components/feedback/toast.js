import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import NoticeLayer from 'react-native-toast-message';
import { styled, useTheme } from 'styled-components/native';
import { corner, space } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { IconTile } from '../content/IconTile';
import { Column } from '../layout/Layout';
import { MemberAvatar } from '../members/MemberAvatar';
import { Tappable } from '../controls/Tappable';
import { Txt } from '../content/Txt';

const ICONS = { accent: 'notifications', good: 'checkmark-circle', caution: 'warning', danger: 'alert-circle' };

/** Shows `{title, message, tone, icon, member, onPress}` at the top for a few seconds. With `member`, in their colour. */
export function showNotice(notice) {
  const isBrief = notice.tone === 'good' && !notice.onPress;
  NoticeLayer.show({ type: 'notice', props: notice, visibilityTime: isBrief ? 2500 : 6000 });
  AccessibilityInfo.announceForAccessibility([notice.title, notice.message].filter(Boolean).join('. '));
}

export const showFailure = (error) => showNotice({ tone: 'danger', title: error.message });

const Slip = styled.View`
  flex-direction: row;
  align-items: center;
  width: 92%;
  padding-right: ${space.hair}px;
  border-radius: ${corner.pane}px;
  border-width: 1px;
  border-color: ${({ $shades }) => $shades.edge};
  background-color: ${({ theme }) => theme.color.pane};
`;

const Words = styled(Tappable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${space.snug}px;
  padding: ${space.snug}px 0 ${space.snug}px ${space.snug}px;
`;

function Notice({ title, message, tone = 'accent', icon, member, onPress }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const open = () => {
    NoticeLayer.hide();
    onPress?.();
  };
  return (
    <Slip
      $shades={member ? theme.memberShades(member.color) : theme.tones[tone]}
      style={{ boxShadow: theme.lift.strong }}
    >
      <Words role="alert" onPress={open}>
        {member ? <MemberAvatar member={member} /> : <IconTile icon={icon ?? ICONS[tone]} tone={tone} />}
        <Column $grow $gap={0}>
          {title ? <Txt variant="strong">{title}</Txt> : null}
          {message ? (
            <Txt variant="caption" numberOfLines={3}>
              {message}
            </Txt>
          ) : null}
        </Column>
      </Words>
      <IconButton plain icon="close" tone="soft" label={t('common.dismiss')} onPress={() => NoticeLayer.hide()} />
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
