import { t } from '../../i18n';
import { serverNow } from '../../sync/clock';
import { formatMomentInSentence } from '../../utils/time';
import { showFailure, showToast } from '../feedback/toast';

/** Waits for a `flip` to off or to a pause, and says so if it cost a journey that had not been sent. */
export async function reportHiding(flip) {
  const { lostJourneyFrom } = (await flip.catch(showFailure)) ?? {};
  if (!lostJourneyFrom) return;
  showToast({
    tone: 'caution',
    icon: 'footsteps',
    title: t('sharing.lostJourney.title'),
    message: t('sharing.lostJourney.message', { time: formatMomentInSentence(lostJourneyFrom, serverNow()) }),
  });
}
