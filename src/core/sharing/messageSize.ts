export const MAX_MESSAGE_KB = 256;

const MAX_BYTE_COUNT = MAX_MESSAGE_KB * 1024;

/** Compares the UTF-8 size of `text`, which is at least its length. */
export const isMessageTooLarge = (text: string): boolean =>
    text.length > MAX_BYTE_COUNT ||
    new TextEncoder().encode(text).length > MAX_BYTE_COUNT;
