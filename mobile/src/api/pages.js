import { queryClient } from './queryClient';

/** Forgets all but a paged query's newest page, since each page that stays is saved to the phone and fetched again. */
export function keepFirstPage(queryKey) {
  queryClient.setQueryData(
    queryKey,
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
}
