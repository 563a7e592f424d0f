import { logFailure } from '../utils/logFailure';
import { onForeground } from './appState';
import { takeFix } from './location';

export const IS_PHONE = false;

// Browsers give no position to a page served over plain HTTP, except from the same computer.
export const DEVICE_KIND = window.isSecureContext ? 'browser' : 'insecureBrowser';

/** A page cannot open the browser's settings. */
export const openAppSettings = null;

// Safari goes on saying "prompt" after a grant that lasts for the visit.
let wasAllowed = false;

const permission = navigator.permissions?.query({ name: 'geolocation' });

export function onAccessChange(listener) {
  const stop = onForeground(listener);
  permission?.then((status) => status.addEventListener('change', listener));
  return () => {
    stop();
    permission?.then((status) => status.removeEventListener('change', listener));
  };
}

export async function readLocationAccess() {
  const state = window.isSecureContext ? ((await permission)?.state ?? 'prompt') : 'denied';
  const canLocate = state === 'granted' || (state === 'prompt' && wasAllowed);
  return {
    issue: canLocate ? 'foregroundOnly' : 'permission',
    canLocate,
    canLocateInBackground: false,
    canAsk: state === 'prompt',
  };
}

/** A browser prompts only when a position is wanted. */
export async function askForLocation() {
  if ((await readLocationAccess()).canLocate) return;
  wasAllowed = await takeFix().then(
    () => true,
    (error) => {
      logFailure('find this browser')(error);
      return error.code !== error.PERMISSION_DENIED;
    },
  );
}

export const cureLocationAccess = askForLocation;
