import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { styled } from 'styled-components/native';
import { useInvite } from '../../api/family';
import { useNow } from '../../hooks/useNow';
import { corner, space } from '../../theme';
import { formatMomentInSentence } from '../../utils/time';
import { Button } from '../controls/Button';
import { Pane } from '../layout/Pane';
import { Column, Inline } from '../layout/Layout';
import { showToast } from '../feedback/toast';
import { QueryState } from '../feedback/QueryState';
import { Txt } from '../content/Txt';

// Scanners want dark on light, with a margin, in either theme.
const QrMat = styled.View`
  padding: ${space.medium}px;
  border-radius: ${corner.control}px;
  background-color: #ffffff;
`;

function Invite({ code, link, expiresAt }) {
  const { t } = useTranslation();
  const now = useNow();

  async function copy(text, title) {
    const isCopied = await setStringAsync(text);
    showToast(isCopied ? { tone: 'good', title } : { tone: 'danger', title: t('status.invite.copyFailed') });
  }

  // Many browsers have no share sheet. One that the user closed rejects too, and needs nothing more.
  function share() {
    const message = t('status.invite.shareText', { code, link });
    return Share.share({ message }).catch(
      (error) => error.name === 'AbortError' || copy(message, t('status.invite.shareCopied')),
    );
  }

  return (
    <>
      <Column style={{ alignItems: 'center' }}>
        <QrMat accessible role="img" aria-label={t('status.invite.qr')}>
          <QRCode value={link} size={132} />
        </QrMat>
        <Column $gap={0} style={{ alignItems: 'center' }}>
          <Txt
            selectable
            variant="display"
            maxFontSizeMultiplier={1}
            testID="invite-code"
            style={{ letterSpacing: 8, paddingLeft: 8 }}
          >
            {code}
          </Txt>
          <Txt variant="caption" tone="soft" align="center">
            {t('status.invite.expires', { time: formatMomentInSentence(expiresAt, now) })}
          </Txt>
        </Column>
      </Column>
      <Inline $wrap>
        <Button
          compact
          kind="quiet"
          icon="copy-outline"
          label={t('status.invite.copy')}
          onPress={() => copy(code, t('status.invite.copied'))}
          style={{ flexGrow: 1 }}
        />
        <Button compact icon="share-outline" label={t('status.invite.share')} onPress={share} style={{ flexGrow: 1 }} />
      </Inline>
    </>
  );
}

/** The family's invite code and QR code, with copy and share, for a card or a sheet. */
export function InviteDetails() {
  const { t } = useTranslation();
  const invite = useInvite();
  return (
    <>
      <Txt variant="caption" tone="soft" align="center">
        {t('status.invite.pitch')}
      </Txt>
      <QueryState query={invite}>{(data) => <Invite {...data} />}</QueryState>
    </>
  );
}

/** `children` go at the card's foot. */
export function InviteCard({ children }) {
  const { t } = useTranslation();
  return (
    <Pane>
      <Txt variant="heading" align="center" role="heading" aria-level={2} style={{ marginBottom: -space.small }}>
        {t('status.invite.title')}
      </Txt>
      <InviteDetails />
      {children}
    </Pane>
  );
}
