/*
 * In a browser the stack takes a covered screen out of the layout. Its lists would then measure their rows as empty and
 * lose their place, so it keeps its size, as it does on a phone.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
