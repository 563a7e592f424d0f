import { bench, nativeCalls, phonePart } from '../hardware';

// `run` does what iOS does when it grants a refresh, and resolves when the app says that it has finished.
const refresh = phonePart('appRefresh', () => ({}));
const native = nativeCalls();
const { run } = bench;
let finished;

export default {
  configure(options, onEvent) {
    Object.assign(refresh, {
      loadedBy: run,
      run: () =>
        new Promise((resolve) => {
          finished = resolve;
          onEvent('react-native-background-fetch');
        }),
    });
    return native(() => 2)();
  },
  finish: () => finished?.(),
};
