import { searchRoutines } from '@src/core/routine/searchRoutines';

import { buildRoutine, KICKS } from '../../fixtures/routines';

const isMatch = (name: string, query: string) =>
    searchRoutines([buildRoutine(name, KICKS.items)], query).length === 1;

test.each([
    ['another case', 'Tuesday Juniors', 'JUNIOR'],
    ['no accent', 'Compétition', 'competition'],
    ['an accent that the name lacks', 'Elite', 'élite'],
    ['words in another order', 'Tuesday juniors', ' juniors  tue '],
    ['a hyphen for a dash', 'Taegeuk 1–8', '1-8'],
    ['a curly apostrophe', "Kim's class", 'kim’s'],
    ['Hangul', '화요일 겨루기', '겨루기'],
    ['decomposed Hangul', '겨루기', '겨루기'.normalize('NFD')],
    ['an emoji', 'Kicks 🥋', '🥋'],
    ['pattern characters', 'Kicks (copy)', '(co'],
])('a query with %s matches', (_, name, query) => {
    expect(isMatch(name, query)).toBe(true);
});

test.each([
    ['겨루기', ['ㄱ', '겨', '결', '겨루', '겨룩', '겨루기']],
    ['발목', ['ㅂ', '바', '발', '밞', '발모', '발목']],
])('%s matches at each keystroke of its composition', (name, queries) => {
    expect(queries.filter((query) => !isMatch(name, query))).toEqual([]);
});

test.each([
    ['Tuesday juniors', 'tuesday seniors'],
    ['겨루기', '품새'],
    ['Kicks', '.*'],
])('%s does not match %s', (name, query) => {
    expect(isMatch(name, query)).toBe(false);
});
