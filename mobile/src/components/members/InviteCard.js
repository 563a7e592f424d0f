import { useTranslation } from 'react-i18next';
import { useInvite } from '../../api/family';
import { space } from '../../theme';
import { Txt } from '../content/Txt';
import { QueryState } from '../feedback/QueryState';
import { Pane } from '../layout/Pane';
import { ScannableCode } from './ScannableCode';

/** The family's invite code and QR code, with copy and share, for a card or a sheet. */
export function InviteDetails() {
  const { t } = useTranslation();
  const invite = useInvite();
  return (
    <>
      <Txt variant="caption" tone="soft" align="center">
        {t('household.invite.pitch')}
      </Txt>
      <QueryState query={invite}>{(data) => <ScannableCode kind="invite" {...data} />}</QueryState>
    </>
  );
}

/** `children` go at the card's foot. */
export function InviteCard({ children }) {
  const { t } = useTranslation();
  return (
    <Pane>
      <Txt variant="heading" align="center" role="heading" aria-level={2} style={{ marginBottom: -space.small }}>
        {t('household.invite.title')}
      </Txt>
      <InviteDetails />
      {children}
    </Pane>
  );
}
