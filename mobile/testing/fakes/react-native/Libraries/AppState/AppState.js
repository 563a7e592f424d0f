import { nativeListeners, phonePart } from '../../../../hardware';

const app = phonePart('app', () => ({ state: 'active', listeners: new Set() }));
const listen = nativeListeners(app.listeners);

export default {
  get currentState() {
    return app.state;
  },
  addEventListener: (event, listener) => (event === 'change' ? listen(listener) : { remove() {} }),
};
