import type { PlannedStep } from '@src/core/routine/expandRoutine';
import { PHASE_NAMES } from '@src/core/routine/phaseTypes';
import { STANDARD_KICKS } from '@src/core/routine/techniques';
import type { Settings } from '@src/core/settings/schema';

import type { Utterance } from './cue';

/** The utterances for one value of `spokenCalls`; null speaks nothing. */
interface CallSet {
    getReady: Utterance | null;
    getStepCall: (
        step: PlannedStep,
        previousStep: PlannedStep | undefined,
    ) => Utterance | null;
    switchSides: Utterance | null;
    finish: Utterance | null;
}

const HANGUL_PATTERN = /[\uac00-\ud7a3]/;

const createUtterance = (text: string): Utterance =>
    HANGUL_PATTERN.test(text) ? { text, koreanText: text } : { text };

const getEnglishStepCall: CallSet['getStepCall'] = (step, previousStep) => {
    const name = step.label || PHASE_NAMES[step.type];
    const isRoundStart =
        step.roundTotal > 1 &&
        (previousStep?.round !== step.round || previousStep.set !== step.set);
    if (!isRoundStart) {
        return createUtterance(name);
    }
    const round =
        step.round === step.roundTotal ? 'last round' : `round ${step.round}`;
    return createUtterance(`${name}, ${round}`);
};

const getDojangStepCall: CallSet['getStepCall'] = (step, previousStep) => {
    if (step.type === 'rest') {
        return { text: 'swieo', koreanText: '쉬어' };
    }
    const types = [step.type, previousStep?.type];
    return types.includes('attack') && types.includes('defense')
        ? { text: 'gyodae', koreanText: '교대' }
        : { text: 'sijak', koreanText: '시작' };
};

export const CALL_SETS: Record<Settings['spokenCalls'], CallSet> = {
    off: {
        getReady: null,
        getStepCall: () => null,
        switchSides: null,
        finish: null,
    },
    english: {
        getReady: { text: 'Get ready' },
        getStepCall: getEnglishStepCall,
        switchSides: { text: 'Switch sides' },
        finish: { text: 'Finished' },
    },
    dojang: {
        getReady: { text: 'junbi', koreanText: '준비' },
        getStepCall: getDojangStepCall,
        switchSides: null,
        finish: { text: 'geuman', koreanText: '그만' },
    },
};

export const getTechniqueCall = (technique: string): Utterance => {
    const kick = STANDARD_KICKS.find(({ name }) => name === technique);
    return kick
        ? { text: technique, koreanText: kick.koreanName }
        : createUtterance(technique);
};
