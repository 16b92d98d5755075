/** Formats `count` with a regular English noun: `1 step`, `6 steps`. */
export const formatCount = (count: number, noun: string): string =>
    `${count} ${noun}${count === 1 ? '' : 's'}`;
