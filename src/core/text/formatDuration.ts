const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** Formats a phase duration or a countdown as `m:ss`; 3600 is `60:00`. */
export const formatDuration = (durationSec: number): string =>
    `${Math.floor(durationSec / 60)}:${padTwoDigits(durationSec % 60)}`;

/** Formats a total as `m:ss`, or as `h:mm:ss` from one hour. */
export const formatTotal = (totalSec: number): string =>
    totalSec < 3600
        ? formatDuration(totalSec)
        : `${Math.floor(totalSec / 3600)}:${formatDuration(totalSec % 3600).padStart(5, '0')}`;
