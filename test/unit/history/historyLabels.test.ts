import {
    formatSessionStart,
    formatTrainingTime,
} from '@src/core/history/historyLabels';

import { buildStoredSession } from '../../fixtures/sessions';

test.each([
    [0, '0 min'],
    [45, '45 s'],
    [1870, '31 min'],
    [3590, '1 h'],
    [7500, '2 h 5 min'],
])('%i s of training reads %s', (elapsedSec, expectedText) => {
    expect(formatTrainingTime(elapsedSec)).toBe(expectedText);
});

test.each([
    ['2027-03-15T00:05', 'Today, 00:05'],
    ['2027-03-14T00:05', 'Yesterday, 00:05'],
    ['2027-03-13T23:55', 'Sat 13, 23:55'],
    ['2027-03-16T09:00', 'Tue 16, 09:00'],
])(
    'just after a 23-hour day, a start at %s reads %s',
    (startTime, expectedText) => {
        const session = buildStoredSession(new Date(startTime));
        const now = new Date('2027-03-15T00:10').getTime();

        expect(formatSessionStart(session, now, true)).toBe(expectedText);
    },
);
