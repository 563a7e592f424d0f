import { askToConfirm } from './confirm';
import { showFailure } from './toast';

/** Asks a question made of the true `sentences`, and on a yes does the `step`, showing any failure. */
export async function confirmThen({ sentences, ...question }, step) {
  const message = sentences.filter(Boolean).join('\n\n');
  if (await askToConfirm({ danger: true, ...question, message })) await step().catch(showFailure);
}
