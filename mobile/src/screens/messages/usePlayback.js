import { useEffect, useId, useRef, useState } from 'react';
import { create } from 'zustand';
import { pingServer } from '../../api/client';
import { showToast } from '../../components/feedback/toast';
import { loadClip } from '../../device/speaker';
import { useMediaSource } from '../../hooks/useMediaSource';
import { t } from '../../i18n';

// One clip is loaded at a time, and only once it is asked for.
const useSpeaker = create(() => ({ holder: null, isPaused: false, isBarred: false }));

const silence = () => useSpeaker.setState({ holder: null });

/** Stops playback, and allows none until the returned function is called. On iOS it would end a recording. */
export function barPlayback() {
  useSpeaker.setState({ holder: null, isBarred: true });
  return () => useSpeaker.setState({ isBarred: false });
}

function report(cause) {
  showToast({
    tone: 'danger',
    title: t(`messages.voice.${cause}.title`),
    message: t(`messages.voice.${cause}.message`),
  });
}

function giveUp(cause) {
  silence();
  report(cause);
}

/** A phone's player fetches for itself, and fails alike for no network and for a format that it lacks. */
function explainFault() {
  silence();
  pingServer().then(
    () => report('unplayable'),
    () => report('unreachable'),
  );
}

/** Gives `{isPlaying, isLoading, isBarred, seconds, toggle}` for a voice clip. */
export function usePlayback(audioKey) {
  const id = useId();
  const isActive = useSpeaker(({ holder }) => holder === id);
  const isPlaying = useSpeaker(({ holder, isPaused }) => holder === id && !isPaused);
  const isBarred = useSpeaker((speaker) => speaker.isBarred);
  const { source, isError } = useMediaSource(isActive ? audioKey : null, { clip: true });
  const clip = useRef(null);
  const [seconds, setSeconds] = useState(0);

  useEffect(() => {
    if (!isActive) return undefined;
    return () => {
      clip.current?.close();
      clip.current = null;
      setSeconds(0);
    };
  }, [isActive]);

  useEffect(() => {
    const listeners = { onProgress: setSeconds, onEnd: silence, onFault: explainFault };
    if (!isPlaying) clip.current?.pause();
    else if (source) (clip.current ??= loadClip(source, listeners)).play().catch(() => giveUp('busy'));
    else if (isError) giveUp('unreachable');
  }, [isPlaying, source, isError]);

  return {
    isPlaying,
    isLoading: isPlaying && !source,
    isBarred,
    seconds,
    toggle: () => useSpeaker.setState({ holder: id, isPaused: isPlaying }),
  };
}
