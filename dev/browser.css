/* A browser scrolls an overflow-hidden container to a focused field, which shifts an opening sheet. */
div:has([role='dialog']) {
  overflow: clip !important;
}

/* A phone grows a multiline input with its text. */
textarea {
  field-sizing: content;
}
