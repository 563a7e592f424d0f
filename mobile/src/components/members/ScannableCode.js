import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { styled } from 'styled-components/native';
import { useNow } from '../../hooks/useNow';
import { corner, space } from '../../theme';
import { formatMomentInSentence } from '../../utils/time';
import { Txt } from '../content/Txt';
import { Button } from '../controls/Button';
import { showToast } from '../feedback/toast';
import { Column, Inline } from '../layout/Layout';

// Scanners want dark on light, with a margin, in either theme.
const QrMat = styled.View`
  padding: ${space.medium}px;
  border-radius: ${corner.control}px;
  background-color: #ffffff;
`;

/** A `kind` of code, "invite" or "pairing", as a QR code of its link and in letters, with copy and share. */
export function ScannableCode({ kind, code, link, expiresAt }) {
  const { t } = useTranslation();
  const now = useNow();

  async function copy(text, title) {
    const isCopied = await setStringAsync(text);
    showToast(isCopied ? { tone: 'good', title } : { tone: 'danger', title: t('household.code.copyFailed') });
  }

  // Many browsers have no share sheet. One that the user closed rejects too, and needs nothing more.
  function share() {
    const message = t(`household.${kind}.shareText`, { code, link });
    return Share.share({ message }).catch(
      (error) => error.name === 'AbortError' || copy(message, t(`household.${kind}.shareCopied`)),
    );
  }

  return (
    <>
      <Column style={{ alignItems: 'center' }}>
        <QrMat accessible role="img" aria-label={t(`household.${kind}.qr`)}>
          <QRCode value={link} size={148} />
        </QrMat>
        <Column $gap={0} style={{ alignItems: 'center' }}>
          <Txt
            selectable
            variant="display"
            maxFontSizeMultiplier={1}
            testID={`${kind}-code`}
            style={kind === 'invite' ? { letterSpacing: 8, paddingLeft: 8 } : { letterSpacing: 2 }}
          >
            {code}
          </Txt>
          <Txt variant="caption" tone="soft" align="center">
            {t(`household.${kind}.expires`, { time: formatMomentInSentence(expiresAt, now) })}
          </Txt>
        </Column>
      </Column>
      <Inline $wrap>
        <Button
          compact
          kind="quiet"
          icon="copy-outline"
          label={t('household.code.copy')}
          onPress={() => copy(code, t('household.code.copied'))}
          style={{ flexGrow: 1 }}
        />
        <Button
          compact
          icon="share-outline"
          label={t(`household.${kind}.share`)}
          onPress={share}
          style={{ flexGrow: 1 }}
        />
      </Inline>
    </>
  );
}
