import { registerRootComponent } from 'expo';
import { App } from './App';
// The phone may start this file with no screen at all, so background tasks are defined on import.
import './src/sync';
import './src/sync/tasks';

registerRootComponent(App);
