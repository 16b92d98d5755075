import fc from 'fast-check';

import { PHASE_TYPES } from '@src/core/routine/phaseTypes';
import { PRESETS } from '@src/core/routine/presets';
import {
    routineDraftSchema,
    type RoutineDraft,
} from '@src/core/routine/schema';
import { buildMessage } from '@src/core/sharing/buildMessage';
import { parseMessage } from '@src/core/sharing/parseMessage';

import { KICKS } from '../../fixtures/routines';
import { buildLongestPhases, SHARED_ROUTINE } from '../../fixtures/sharing';

const textArbitrary = fc
    .string({
        unit: fc.oneof(
            fc.constantFrom(...'겨루기품새🥋🦶é"\\<>%/_- \n'),
            fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
        ),
        maxLength: 40,
    })
    .map((text) => text.trim())
    .filter((text) => text !== '');

const phaseArbitrary = fc.record(
    {
        kind: fc.constant('phase' as const),
        id: fc.constant(''),
        type: fc.constantFrom(...PHASE_TYPES),
        durationSec: fc.integer({ min: 5, max: 600 }),
        label: textArbitrary,
        switchSides: fc.constant(true),
        reaction: fc.record({
            pace: fc.constantFrom('slow', 'medium', 'fast'),
            techniques: fc.array(textArbitrary, { minLength: 1, maxLength: 3 }),
        }),
    },
    { requiredKeys: ['kind', 'id', 'type', 'durationSec'] },
);

const groupArbitrary = fc.record(
    {
        kind: fc.constant('group' as const),
        id: fc.constant(''),
        repeat: fc.integer({ min: 1, max: 50 }),
        children: fc.array(phaseArbitrary, { minLength: 1, maxLength: 3 }),
        skipLastRest: fc.constant(true),
    },
    { requiredKeys: ['kind', 'id', 'repeat', 'children'] },
);

const draftArbitrary = fc
    .record({
        name: textArbitrary,
        items: fc.array(fc.oneof(phaseArbitrary, groupArbitrary), {
            minLength: 1,
            maxLength: 5,
        }),
    })
    .filter((draft) => routineDraftSchema.safeParse(draft).success);

const removeIds = ({ name, items }: RoutineDraft): RoutineDraft =>
    JSON.parse(
        JSON.stringify({ name, items }, (key, value) =>
            key === 'id' ? '' : value,
        ),
    );

const expectRoundTrip = (draft: RoutineDraft) =>
    expect(parseMessage(buildMessage(draft))).toEqual({
        draft: removeIds(draft),
    });

test('a valid routine is unchanged by the round trip, Hangul and emoji included', () => {
    fc.assert(fc.property(draftArbitrary, expectRoundTrip));
});

test('a link has only characters that need no escaping', () => {
    fc.assert(
        fc.property(draftArbitrary, (draft) => {
            expect(buildMessage(draft).split('\n').at(-1)).toMatch(
                /^sijak:\/\/routine\/1\/[\w-]+\/[\da-f]{8}$/,
            );
        }),
    );
});

test.each(PRESETS)('$name is unchanged by the round trip', (preset) => {
    expectRoundTrip(preset);
});

test.each([
    'sijak://routine/1/abc/00000000',
    'sijak://routine/9/a',
    'sijak://',
])('the name %s is not taken for the link', (name) => {
    expectRoundTrip({ ...KICKS, name });
});

test('500 phases with the longest labels and techniques fit in a message', () => {
    expectRoundTrip({ name: '🥋'.repeat(40), items: buildLongestPhases(200) });
});

test('the message is a readable outline above the link', () => {
    expect(buildMessage(SHARED_ROUTINE).split('\n').slice(0, -1)).toEqual([
        'Tuesday 겨루기 🥋 (12:40 · 8 steps)',
        '• Warmup 5:00 · Joints and light jog',
        '• 3 rounds · 3:40 · No rest after the last round',
        '    – Kicks 1:00 · Dollyo chagi · Switch sides',
        '    – Rest 0:20',
        '• Sparring 3:00 · Reaction calls, fast',
        '• Rest 1:00',
        '',
        'To add it to Sijak, open the link, or paste this whole message into Import:',
    ]);
});

// Links that were already sent must stay readable.
test('a stored version 1 link still reads as its routine', () => {
    const link =
        'sijak://routine/1/WyJUdWVzZGF5IOqyqOujqOq4sCDwn6WLIixbWyJ3YXJtdXAiLDMwMCx7ImwiOiJKb2ludHMgYW5kIGxpZ2h0IGpvZyJ9XSxbMyxbWyJraWNrcyIsNjAseyJsIjoiRG9sbHlvIGNoYWdpIiwicyI6MX1dLFsicmVzdCIsMjBdXSwxXSxbInNwYXJyaW5nIiwxODAseyJyIjpbImZhc3QiLFswLDFdXX1dLFsicmVzdCIsNjBdXSxbIkFwIGNoYWdpIiwi65Kk7LCo6riwIl1d/d1280bf1';

    expect(parseMessage(link)).toEqual({ draft: removeIds(SHARED_ROUTINE) });
});
