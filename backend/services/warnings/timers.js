import { mailAlert } from '../alerts/mail.js';
import { checkLateness } from './lateChecks.js';
import { reviewLateness } from './lateReviews.js';
import { checkLongSilence, checkSilence } from './silence.js';

export const WARNING_TIMERS = {
  lateCheck: { run: checkLateness },
  lateReview: { run: reviewLateness },
  silence: { run: checkSilence },
  longSilence: { run: checkLongSilence },
  alertMail: { run: mailAlert },
};
