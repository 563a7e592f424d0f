// A decoder that does what its job says.
import { answerJobs } from '../adapters/decoder.js';
import { invalid } from '../errors.js';

const hoard = [];
const MOODS = {
  calm: () => process.pid,
  refusing: () => Promise.reject(invalid('Not an image', 'file')),
  crashing: () => process.kill(process.pid, 'SIGKILL'),
  stopped: () => process.kill(process.pid, 'SIGTERM') && MOODS.stuck(),
  stuck: () => new Promise(() => {}),
  greedy: () => hoard.push(Buffer.alloc(200 * 2 ** 20, 1)) && process.pid,
};

answerJobs(async (mood) => MOODS[mood]());
