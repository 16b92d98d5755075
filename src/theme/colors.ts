import type { PhaseType } from '@src/core/routine/phaseTypes';

export interface PhaseColors {
    /** For bars and dots. */
    fill: string;
    /** For text and the ring; at least 4.5:1 on `surface` and on a card. */
    accent: string;
    /** The background of the Timer. */
    surface: string;
}

export interface Colors {
    background: string;
    card: string;
    control: string;
    /** Also the background of a primary button. */
    text: string;
    secondaryText: string;
    /** Text on `text` or on a phase's `accent`. */
    inverseText: string;
    error: string;
    danger: string;
    onDanger: string;
    star: string;
    switchTrack: string;
    switchThumb: string;
    /** A translucent control or track on a phase's `surface`. */
    overlay: string;
    backdrop: string;
    phases: Record<PhaseType, PhaseColors>;
}

export const DARK_COLORS: Colors = {
    background: '#000000',
    card: '#141417',
    control: '#222227',
    text: '#FAFAFA',
    secondaryText: '#A3A3AD',
    inverseText: '#000000',
    error: '#FF8078',
    danger: '#D92D20',
    onDanger: '#FFFFFF',
    star: '#FFD23F',
    switchTrack: '#3F3F46',
    switchThumb: '#FFFFFF',
    overlay: 'rgba(255, 255, 255, 0.12)',
    backdrop: 'rgba(0, 0, 0, 0.72)',
    phases: {
        warmup: { fill: '#F5B800', accent: '#FFD23F', surface: '#453600' },
        kicks: { fill: '#F97316', accent: '#FF9442', surface: '#532500' },
        poomsae: { fill: '#8B5CF6', accent: '#C0A1FF', surface: '#2F1A66' },
        sparring: { fill: '#EC4899', accent: '#FF8AD4', surface: '#560F3D' },
        attack: { fill: '#EF3B3B', accent: '#FF8078', surface: '#5E1010' },
        defense: { fill: '#2F80F5', accent: '#6DB4FF', surface: '#0A2E63' },
        rest: { fill: '#16B871', accent: '#4ADE9B', surface: '#063D28' },
    },
};

export const LIGHT_COLORS: Colors = {
    background: '#FFFFFF',
    card: '#F3F4F6',
    control: '#E5E7EB',
    text: '#111318',
    secondaryText: '#5B616E',
    inverseText: '#FFFFFF',
    error: '#B4161B',
    danger: '#D92D20',
    onDanger: '#FFFFFF',
    star: '#B77900',
    switchTrack: '#C4C8D0',
    switchThumb: '#FFFFFF',
    overlay: 'rgba(0, 0, 0, 0.08)',
    backdrop: 'rgba(0, 0, 0, 0.6)',
    phases: {
        warmup: { fill: '#F5B800', accent: '#7A5A00', surface: '#FFE9A0' },
        kicks: { fill: '#F97316', accent: '#A03F00', surface: '#FFDABD' },
        poomsae: { fill: '#8B5CF6', accent: '#6236C9', surface: '#E2D5FF' },
        sparring: { fill: '#EC4899', accent: '#A8166F', surface: '#FFD3EE' },
        attack: { fill: '#EF3B3B', accent: '#B4161B', surface: '#FFD0CC' },
        defense: { fill: '#2F80F5', accent: '#0B55B8', surface: '#C9E2FF' },
        rest: { fill: '#16B871', accent: '#08663F', surface: '#BFF2D8' },
    },
};
