import type { Routine } from './schema';

/** Search is offered from this number of the user's own routines. */
export const MIN_SEARCHABLE_COUNT = 9;

// Combining accents, and punctuation that keyboards spell in several ways.
const IGNORED_CHARACTERS = /[\u0300-\u036f]|['‘’"“”–—-]/g;

const FINAL_CONSONANTS = /[\u11a8-\u11c2]/g;
const FIRST_FINAL_CONSONANT = 0x11a8;
const INITIALS_BY_FINAL_INDEX =
    'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'
        .normalize('NFKD')
        .split(' ');

// A Korean keyboard composes 결 on the way to 겨루, so a final consonant must
// match the initial consonant of the next syllable.
const convertToInitial = (consonant: string): string =>
    INITIALS_BY_FINAL_INDEX[consonant.charCodeAt(0) - FIRST_FINAL_CONSONANT] ??
    consonant;

const normalizeText = (text: string): string =>
    text
        .normalize('NFKD')
        .toLowerCase()
        .replace(IGNORED_CHARACTERS, '')
        .replace(FINAL_CONSONANTS, convertToInitial);

/** Returns the routines whose name contains every word of `query`. */
export const searchRoutines = (
    routines: Routine[],
    query: string,
): Routine[] => {
    const words = normalizeText(query).split(/\s+/);
    return routines.filter((routine) => {
        const name = normalizeText(routine.name);
        return words.every((word) => name.includes(word));
    });
};
