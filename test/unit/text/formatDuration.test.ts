import { formatDuration, formatTotal } from '@src/core/text/formatDuration';

test.each([
    [5, '0:05'],
    [3600, '60:00'],
])('a duration of %s s reads %s', (seconds, expectedText) => {
    expect(formatDuration(seconds)).toBe(expectedText);
});

test.each([
    [3599, '59:59'],
    [3600, '1:00:00'],
    [7325, '2:02:05'],
])('a total of %s s reads %s', (seconds, expectedText) => {
    expect(formatTotal(seconds)).toBe(expectedText);
});
