import uniq from 'lodash/uniq';
import { RetryChip } from '../../components/entries/RetryChip';
import { Txt } from '../../components/content/Txt';

/** Why any of an entry's images were refused, and the chip that tries again. */
export function UploadTrouble({ entry }) {
  const reasons = uniq(entry.images.filter(({ status }) => status === 'failed').map(({ message }) => message));
  return (
    <>
      {reasons.map((reason) => (
        <Txt key={reason} variant="caption" tone="danger" role="alert">
          {reason}
        </Txt>
      ))}
      <RetryChip entry={entry} />
    </>
  );
}
