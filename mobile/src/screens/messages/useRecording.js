import { SECOND } from '@family/rules/time/durations';
import { LIMITS } from '@family/rules/limits';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { showToast } from '../../components/feedback/toast';
import { askForMicrophone, onMicrophoneLost, useMicrophone } from '../../device/microphone';
import { t } from '../../i18n';
import { logFailure } from '../../utils/logFailure';
import { barPlayback } from './usePlayback';

const TICK_MS = 100;
// Anything shorter is a slip of the finger, and Android cannot finish a file that holds no sound.
const SHORTEST_MS = 500;
const LONGEST_MS = LIMITS.voiceSeconds * SECOND;
const IDLE = { phase: 'idle', ms: 0 };

function reportFailure(error) {
  logFailure('record')(error);
  showToast({ tone: 'danger', title: t('messages.voice.failed') });
}

async function readClip(microphone) {
  const ms = Math.min(microphone.recordedMs(), LONGEST_MS);
  return { ms, uri: await microphone.close() };
}

const closeOnce = (microphone, take) => (take.clip ??= readClip(microphone).catch(reportFailure));

/**
 * One voice clip at a time. `phase` goes from "idle" through "starting" to "recording", or to "denied". `finish` hands
 * `{uri, durationS}` to `keep`, as do reaching the limit and going to the background. Unless `keep` resolves to true,
 * the clip is held, in the phase "stopped". `discard` drops it.
 */
export function useRecording(keep) {
  const microphone = useMicrophone();
  const [state, setState] = useState(IDLE);
  // The attempt under way: `{isOpen, isEnding, ended, clip}`. Presses can arrive faster than renders.
  const take = useRef(null);
  const isActive = !['idle', 'denied'].includes(state.phase);
  useEffect(() => (isActive ? barPlayback() : undefined), [isActive]);

  async function begin() {
    if (take.current) return;
    const mine = (take.current = {});
    const giveUp = (phase) => {
      take.current = null;
      setState({ ...IDLE, phase });
    };
    setState({ ...IDLE, phase: 'starting' });
    try {
      if (!(await askForMicrophone())) return giveUp('denied');
      if (mine.isEnding) return giveUp('idle');
      await microphone.open();
      if (mine.isEnding) return await microphone.close().then(() => giveUp('idle'));
      mine.isOpen = true;
      setState({ ...IDLE, phase: 'recording' });
    } catch (error) {
      giveUp('idle');
      reportFailure(error);
    }
  }

  async function handOver(mine, isWanted) {
    const clip = await closeOnce(microphone, mine);
    if (isWanted && clip && clip.ms < SHORTEST_MS) showToast({ icon: 'mic', title: t('messages.voice.tooShort') });
    else if (isWanted && clip && !(await keep({ uri: clip.uri, durationS: Math.round(clip.ms / SECOND) }))) {
      mine.isEnding = false;
      setState({ phase: 'stopped', ms: clip.ms });
      return;
    }
    take.current = null;
    setState(IDLE);
  }

  async function end(isWanted) {
    const mine = take.current;
    if (mine && !mine.isEnding) {
      mine.isEnding = true;
      if (mine.isOpen) mine.ended = handOver(mine, isWanted);
    }
    await mine?.ended;
  }
  const stop = useEffectEvent(() => end(true));

  useEffect(() => {
    if (state.phase !== 'recording') return undefined;
    function follow({ isLost }) {
      if (!take.current || take.current.clip) return;
      const ms = Math.min(microphone.recordedMs(), LONGEST_MS);
      const goesOn = ms < LONGEST_MS && !isLost;
      if (!goesOn) stop();
      setState({ phase: goesOn ? 'recording' : 'stopped', ms });
    }
    const timer = setInterval(() => follow({ isLost: false }), TICK_MS);
    const stopWatching = onMicrophoneLost(() => follow({ isLost: true }));
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [state.phase, microphone]);

  // A browser would keep the microphone on. This runs before the effect in which a phone releases the recorder.
  useLayoutEffect(
    () => () => {
      if (!take.current) return;
      take.current.isEnding = true;
      if (take.current.isOpen && !take.current.clip) microphone.close().catch(logFailure('stop recording'));
    },
    [microphone],
  );

  return {
    ...state,
    isActive,
    begin,
    finish: () => end(true),
    discard: () => end(false),
    dismiss: () => setState(IDLE),
  };
}
