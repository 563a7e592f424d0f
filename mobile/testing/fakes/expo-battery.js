import { nativeCalls, phonePart } from '../hardware';

const battery = phonePart('battery', () => ({ level: 0.87 }));

export const getBatteryLevelAsync = nativeCalls()(() => battery.level);
