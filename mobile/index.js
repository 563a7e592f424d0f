import { registerRootComponent } from 'expo';
// The phone may start this file with no screen at all, so background tasks are defined on import.
import './src/app/tasks';

// The screens are loaded only when one is drawn, as Android may run this file afresh for every fix.
function Root() {
  const { App } = require('./App');
  return <App />;
}

registerRootComponent(Root);
