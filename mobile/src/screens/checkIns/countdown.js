import { SECOND } from '@family/rules/time/durations';
import { create } from 'zustand';
import { showFailure } from '../../components/feedback/toast';
import { onBackground } from '../../device/appState';
import { onFamilyChange } from '../../stores/session';
import { prepareCallForHelp } from '../../sync/checkIns/actions';
import { stopAll } from '../../utils/listeners';

const SECONDS_TO_CANCEL = 5;
const IDLE = { secondsLeft: null, cancel: null, callNow: null };

/** It lives outside any screen, so that leaving Status does not cancel a call for help. */
export const useCountdown = create(() => IDLE);

export function startCountdown() {
  if (useCountdown.getState().cancel) return;
  const call = prepareCallForHelp();
  const timer = setInterval(tick, SECOND);
  // Timers stand still in a pocket, so putting the phone away calls at once.
  const stop = stopAll([() => clearInterval(timer), onBackground(callNow), onFamilyChange(cancel)]);

  function cancel() {
    stop();
    useCountdown.setState(IDLE);
  }

  function callNow() {
    cancel();
    call().catch(showFailure);
  }

  function tick() {
    const secondsLeft = useCountdown.getState().secondsLeft - 1;
    if (secondsLeft > 0) useCountdown.setState({ secondsLeft });
    else callNow();
  }

  useCountdown.setState({ secondsLeft: SECONDS_TO_CANCEL, cancel, callNow });
}
