import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastLayer from 'react-native-toast-message';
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
export function showToast(toast) {
  const isBrief = toast.tone === 'good' && !toast.onPress;
  ToastLayer.show({ type: 'toast', props: toast, visibilityTime: isBrief ? 2500 : 6000 });
  AccessibilityInfo.announceForAccessibility([toast.title, toast.message].filter(Boolean).join('. '));
}

export const showFailure = (error) => showToast({ tone: 'danger', title: error.message });

const Slip = styled.View`
  flex-direction: row;
  align-items: center;
  width: 92%;
  padding-right: ${space.xsmall}px;
  border-radius: ${corner.pane}px;
  border-width: 1px;
  border-color: ${({ $shades }) => $shades.edge};
  background-color: ${({ theme }) => theme.color.pane};
`;

const Words = styled(Tappable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${space.medium}px;
  padding: ${space.medium}px 0 ${space.medium}px ${space.medium}px;
`;

function Toast({ title, message, tone = 'accent', icon, member, onPress }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const open = () => {
    ToastLayer.hide();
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
      <IconButton plain icon="close" tone="soft" label={t('common.dismiss')} onPress={() => ToastLayer.hide()} />
    </Slip>
  );
}

// The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
const LAYOUTS = { toast: ({ isVisible, props }) => (isVisible ? <Toast {...props} /> : null) };

/** Mounted once, at the app's root. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <ToastLayer type="toast" config={LAYOUTS} topOffset={insets.top + space.small} />;
}
