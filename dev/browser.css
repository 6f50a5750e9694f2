/* A browser scrolls an overflow-hidden container to a focused field, which shifts an opening sheet. */
div:has([role='dialog']) {
  overflow: clip !important;
}
