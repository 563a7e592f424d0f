import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { Icon } from '../components/content/Icon';
import { Txt } from '../components/content/Txt';
import { useKeyboardOpen } from '../hooks/useKeyboardOpen';
import { useUnsentCount } from '../hooks/useUnsentCount';
import { useConnection } from '../stores/connection';
import { useSession } from '../stores/session';
import { space } from '../theme';

const Strip = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: ${({ $top }) => $top + 6}px ${space.medium}px 6px;
  background-color: ${({ theme }) => theme.tones.caution.wash};
`;

/** It promises a later sync only of what is in the queue, as some forms need the server at once. */
function OfflineBanner({ top }) {
  const { t } = useTranslation();
  const count = useUnsentCount();
  return (
    <Strip $top={top} role="status" aria-live="polite">
      <Icon name="cloud-offline" size={15} tone="caution" />
      <Txt variant="caption" weight="semibold" tone="caution" maxFontSizeMultiplier={1.3}>
        {t('common.offline')}
      </Txt>
      <Txt variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3} style={{ flexShrink: 1 }}>
        {count > 0 ? t('sharing.offline.waiting', { count }) : t('sharing.offline.nothingWaiting')}
      </Txt>
    </Strip>
  );
}

/** Fits every screen between the Offline banner and the keyboard, each of which takes over the inset that it covers. */
export function Viewport({ children }) {
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useKeyboardOpen();
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  const isOffline = useConnection((connection) => connection.offline) && isSignedIn;
  const remaining = useMemo(
    () => ({ ...insets, top: isOffline ? 0 : insets.top, bottom: isKeyboardOpen ? 0 : insets.bottom }),
    [insets, isOffline, isKeyboardOpen],
  );

  return (
    // Android draws edge to edge and no longer resizes the window, so it needs the padding as iOS does.
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {isOffline && <OfflineBanner top={insets.top} />}
      <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
    </KeyboardAvoidingView>
  );
}
