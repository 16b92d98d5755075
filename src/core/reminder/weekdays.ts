// Weekday 1 is Sunday, as in expo-notifications.
const WEEKDAY_NAMES = [
    'Sunday',
    'Monday',
    'Tuesday',
    'Wednesday',
    'Thursday',
    'Friday',
    'Saturday',
];

export interface Weekday {
    weekday: number;
    name: string;
    shortName: string;
}

/** Lists the seven weekdays, starting at `firstWeekday`. */
export const listWeekdays = (firstWeekday: number): Weekday[] => {
    const weekdays = WEEKDAY_NAMES.map((name, index) => ({
        weekday: index + 1,
        name,
        shortName: name.slice(0, 3),
    }));
    return [
        ...weekdays.slice(firstWeekday - 1),
        ...weekdays.slice(0, firstWeekday - 1),
    ];
};

/** Formats as `Mon, Wed, Fri` or `Every day`. */
export const formatWeekdays = (
    weekdays: number[],
    firstWeekday: number,
): string => {
    const names = listWeekdays(firstWeekday)
        .filter(({ weekday }) => weekdays.includes(weekday))
        .map(({ shortName }) => shortName);
    return names.length === WEEKDAY_NAMES.length
        ? 'Every day'
        : names.join(', ');
};
