import { nativeCalls, phonePart } from '../hardware';

// `chosen` is the assets that the user picks next, or null to cancel.
const picker = phonePart('imagePicker', () => ({ chosen: null, allowsCamera: true }));
const native = nativeCalls();

const result = (assets) => ({ canceled: assets === null, assets });

// Some Android galleries ignore `selectionLimit`.
export const launchImageLibraryAsync = native(({ allowsMultipleSelection }) =>
  result(picker.chosen && (allowsMultipleSelection ? picker.chosen : picker.chosen.slice(0, 1))),
);

export const requestCameraPermissionsAsync = native(() => {
  picker.isCameraGranted = picker.allowsCamera;
  return { granted: picker.allowsCamera, status: picker.allowsCamera ? 'granted' : 'denied' };
});

export const launchCameraAsync = native(() => {
  if (!picker.isCameraGranted) throw new Error('Missing camera or camera roll permission');
  // A test that sets `onCamera` can kill the app behind it.
  return picker.onCamera?.() ?? result(picker.chosen);
});

// Android hands what was picked while the app was dead to its next run, once.
export const getPendingResultAsync = native(() => {
  const { pending } = picker;
  picker.pending = null;
  return pending ? result(pending) : null;
});
