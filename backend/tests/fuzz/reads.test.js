import { fuzzRoutes } from '../../testing/fuzz.js';

fuzzRoutes((name) => name.startsWith('GET'));
