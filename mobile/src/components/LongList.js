import { FlashList } from '@shopify/flash-list';

// By default the list holds its first visible row still, which pushes new rows above it out of sight.
const FREE_SCROLLING = { disabled: true };

/** A list that draws only the rows near the view. */
export const LongList = (props) => <FlashList maintainVisibleContentPosition={FREE_SCROLLING} {...props} />;
