import fc from 'fast-check';

import { buildMessage } from '@src/core/sharing/buildMessage';
import { buildLink } from '@src/core/sharing/link';
import { parseMessage } from '@src/core/sharing/parseMessage';

import { KICKS } from '../../fixtures/routines';
import { SHARED_LINK, SHARED_MESSAGE } from '../../fixtures/sharing';

const wrapLines = (text: string, separator: string) =>
    text.replace(/\S{30}/gu, `$&${separator}`);

const getError = (text: string) => parseMessage(text).errorMessage;

test.each([
    ['chat text', `[18:02] Master Kim: hi!\n${SHARED_MESSAGE}\nbe early`],
    ['quotes', `“${SHARED_MESSAGE}”`],
    ['angle brackets', `<${SHARED_LINK}>`],
    ['trailing punctuation', `(${SHARED_LINK}).`],
    ['letters directly after the link', `${SHARED_LINK}abc`],
    ['CRLF', SHARED_MESSAGE.replaceAll('\n', '\r\n')],
    ['quote prefixes', SHARED_MESSAGE.replace(/^/gm, '> ')],
    ['a wrapped and quoted link', wrapLines(SHARED_MESSAGE, '\r\n> > ')],
    ['zero-width spaces', wrapLines(SHARED_MESSAGE, '\u200b')],
    ['a capitalized scheme', SHARED_LINK.replace('s', 'S')],
    ['a repeated link', `[${SHARED_LINK}](${SHARED_LINK})`],
    ['a truncated preview', `${SHARED_LINK.slice(0, 50)}\n${SHARED_LINK}`],
])('a message with %s reads as its routine', (_, text) => {
    expect(parseMessage(text)).toEqual({
        draft: parseMessage(SHARED_LINK).draft,
    });
});

test('any text around a message makes no difference', () => {
    const { draft } = parseMessage(SHARED_LINK);
    const textArbitrary = fc.string({ unit: 'grapheme' });

    fc.assert(
        fc.property(textArbitrary, textArbitrary, (before, after) => {
            expect(parseMessage(before + SHARED_MESSAGE + after)).toEqual({
                draft,
            });
        }),
    );
});

test('text without a link is reported as such', () => {
    expect(getError('See you at 6')).toContain('no Sijak link');
});

test('a link truncated at any index after its scheme is reported as cut off', () => {
    for (let end = 'sijak://'.length; end < SHARED_LINK.length; end += 1) {
        expect(getError(`${SHARED_LINK.slice(0, end)} see you`)).toContain(
            'cut off',
        );
    }
});

test('a link that lacks a part of its middle is reported as cut off', () => {
    const link = SHARED_LINK.slice(0, 40) + SHARED_LINK.slice(44);

    expect(getError(link)).toContain('cut off');
});

test('a name that looks like a newer link does not mask a truncation', () => {
    const message = buildMessage({ ...KICKS, name: 'sijak://routine/2/a' });

    expect(getError(message.slice(0, -5))).toContain('cut off');
});

test('a newer version asks for an update, whatever follows the version', () => {
    expect(getError('sijak://routine/2/~other~')).toContain('newer version');
});

test('links to two routines are rejected as ambiguous', () => {
    expect(getError(`${SHARED_MESSAGE}\n${buildMessage(KICKS)}`)).toContain(
        'more than one routine',
    );
});

test('text of exactly 256 KB is read', () => {
    expect(getError(SHARED_LINK.padEnd(256 * 1024, '.'))).toBeUndefined();
});

test.each([
    ['ASCII', SHARED_LINK.padEnd(256 * 1024 + 1, '.')],
    ['Hangul', SHARED_LINK + '가'.repeat(90_000)],
])('%s text above 256 KB is rejected', (_, text) => {
    expect(getError(text)).toContain('larger than 256 KB');
});

test.each([
    ['Duration must be 0:05 to 60:00', ['A', [['kicks', 3]], []]],
    ['Enter a name', [' ', [['kicks', 30]], []]],
    ['Add at least one phase', ['A', [], []]],
    ['Repeat must be 1 to 50', ['A', [[1e9, [['kicks', 30]]]], []]],
    ['the limit is 4:00:00', ['A', [[5, [['kicks', 3600]]]], []]],
    ['Enter a technique', ['A', [['kicks', 30, { r: ['slow', [7]] }]], []]],
])("a link is held to the Editor's rule: %s", (expectedMessage, payload) => {
    expect(getError(buildLink(payload))).toContain(expectedMessage);
});

test.each([
    ['an unknown phase type', ['A', [['nap', 30]], []]],
    ['a nested group', ['A', [[2, [[2, [['kicks', 30]]]]]], []]],
    ['an object', { name: 'A' }],
    ['null', null],
])('a link that holds %s is reported as invalid', (_, payload) => {
    expect(getError(buildLink(payload))).toContain("doesn't hold a valid");
});
