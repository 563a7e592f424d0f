import { useOperations } from '../sync/queue';
import { READ } from '../sync/messages';

const isOwnWork = ({ kind, status }) => !kind.startsWith('sharing.') && kind !== READ && status !== 'failed';

/** How many of the member's own changes wait in the queue. Points and read marks are not their doing. */
export const useUnsentCount = () => useOperations().filter(isOwnWork).length;
