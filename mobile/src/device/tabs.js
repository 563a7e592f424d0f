import noop from 'lodash/noop';

// A phone runs one copy of the app, which its screens and background tasks share.
export { withLock as exclusively } from '../utils/withLock';

export const onOtherTabWrite = () => noop;
