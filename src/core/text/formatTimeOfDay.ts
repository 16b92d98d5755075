import { format } from 'date-fns/format';

export const formatTimeOfDay = (
    time: Date | number,
    uses24HourClock: boolean,
): string => format(time, uses24HourClock ? 'HH:mm' : 'h:mm a');
