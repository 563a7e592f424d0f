import { createElement } from 'react';
import { nativeCalls, phonePart } from '../hardware';

const native = nativeCalls();
const imageCaches = phonePart('imageCaches', () => ({ cleared: [] }));
const clearing = (cache) => native(() => Boolean(imageCaches.cleared.push(cache)));

export const Image = Object.assign((props) => createElement('ExpoImage', props), {
  clearDiskCache: clearing('disk'),
  clearMemoryCache: clearing('memory'),
});
