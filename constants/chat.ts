/** A chat opens with this many of its newest messages, and loads as many more on request. */
export const MESSAGE_PAGE_SIZE = 50;
