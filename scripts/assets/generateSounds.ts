// Synthesizes the cue sounds and writes them as 16-bit mono PCM WAV files.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { WaveFile } from 'wavefile';

interface Tone {
    durationMs: number;
    frequencyHz: number;
    // When set, the frequency sweeps linearly from frequencyHz to this value.
    endFrequencyHz?: number;
    gapAfterMs?: number;
    releaseMs?: number;
}

interface Cue {
    // Used as an Android resource name: lowercase and underscores only.
    fileName: string;
    // Relative amplitude of each harmonic, starting with the fundamental.
    harmonics: number[];
    tones: Tone[];
}

const SAMPLE_RATE_HZ = 22050;
const SILENCE_SAMPLE_RATE_HZ = 8000;
const SILENCE_DURATION_SECONDS = 2;
// -1 dBFS leaves headroom for inter-sample peaks when a device resamples.
const PEAK_AMPLITUDE = 0.89 * 32767;
const ATTACK_MS = 4;
const DEFAULT_RELEASE_MS = 10;

const BEEP_HARMONICS: number[] = [1, 0.2];
const BRIGHT_HARMONICS: number[] = [1, 0.35, 0.2];
// Puts most energy in 1-3 kHz although the fundamental is below 1 kHz.
// Negative amplitudes invert phase, which raises RMS at the same peak level.
const HORN_HARMONICS: number[] = [0.5, 1, -0.7, 0.4];

const WARBLE_TONES: Tone[] = [
    { durationMs: 75, frequencyHz: 2093 },
    { durationMs: 75, frequencyHz: 1480 },
];

// Each cue has its own rhythm and contour, since music can mask pitch alone.
const CUES: Cue[] = [
    {
        fileName: 'warning.wav',
        harmonics: BEEP_HARMONICS,
        tones: [{ durationMs: 120, frequencyHz: 1319 }],
    },
    {
        fileName: 'work.wav',
        harmonics: BRIGHT_HARMONICS,
        tones: [
            { durationMs: 80, frequencyHz: 1568 },
            { durationMs: 520, frequencyHz: 2093, releaseMs: 100 },
        ],
    },
    {
        fileName: 'rest.wav',
        harmonics: HORN_HARMONICS,
        tones: [
            { durationMs: 240, frequencyHz: 698, gapAfterMs: 40 },
            { durationMs: 320, frequencyHz: 523, releaseMs: 120 },
        ],
    },
    {
        fileName: 'switch_sides.wav',
        harmonics: BEEP_HARMONICS,
        tones: [...WARBLE_TONES, ...WARBLE_TONES, ...WARBLE_TONES],
    },
    {
        fileName: 'reaction.wav',
        harmonics: BEEP_HARMONICS,
        tones: [{ durationMs: 90, frequencyHz: 1700, endFrequencyHz: 2900 }],
    },
    {
        fileName: 'finish.wav',
        harmonics: BRIGHT_HARMONICS,
        tones: [
            { durationMs: 220, frequencyHz: 1047, gapAfterMs: 80 },
            { durationMs: 220, frequencyHz: 1319, gapAfterMs: 80 },
            { durationMs: 600, frequencyHz: 1568, releaseMs: 300 },
        ],
    },
];

const countSamples = (durationMs: number): number =>
    Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);

const createSilence = (sampleCount: number): number[] =>
    new Array<number>(sampleCount).fill(0);

// Raised-cosine ramps start and end each tone at zero, which prevents clicks.
const calculateGain = (tone: Tone, sampleIndex: number): number => {
    const remainingSampleCount =
        countSamples(tone.durationMs) - 1 - sampleIndex;
    const rampProgress = Math.min(
        1,
        sampleIndex / countSamples(ATTACK_MS),
        remainingSampleCount /
            countSamples(tone.releaseMs ?? DEFAULT_RELEASE_MS),
    );
    return (1 - Math.cos(Math.PI * rampProgress)) / 2;
};

// Phase is the integral of frequency, so a linear sweep uses the mean so far.
const calculatePhase = (tone: Tone, sampleIndex: number): number => {
    const { durationMs, frequencyHz, endFrequencyHz = frequencyHz } = tone;
    const progress = sampleIndex / countSamples(durationMs);
    const meanFrequencyHz =
        frequencyHz + ((endFrequencyHz - frequencyHz) * progress) / 2;
    return (2 * Math.PI * meanFrequencyHz * sampleIndex) / SAMPLE_RATE_HZ;
};

const sumHarmonics = (harmonics: number[], phase: number): number =>
    harmonics.reduce(
        (sum: number, amplitude: number, index: number): number =>
            sum + amplitude * Math.sin((index + 1) * phase),
        0,
    );

const synthesizeTone = (tone: Tone, harmonics: number[]): number[] => {
    const samples = Array.from(
        { length: countSamples(tone.durationMs) },
        (_: unknown, sampleIndex: number): number =>
            calculateGain(tone, sampleIndex) *
            sumHarmonics(harmonics, calculatePhase(tone, sampleIndex)),
    );
    return [...samples, ...createSilence(countSamples(tone.gapAfterMs ?? 0))];
};

const normalizeSamples = (samples: number[]): number[] => {
    const peak = samples.reduce(
        (maximum: number, sample: number): number =>
            Math.max(maximum, Math.abs(sample)),
        0,
    );
    return samples.map((sample): number =>
        Math.round((sample / peak) * PEAK_AMPLITUDE),
    );
};

const encodeWav = (samples: number[], sampleRateHz: number): Uint8Array => {
    const waveFile = new WaveFile();
    waveFile.fromScratch(1, sampleRateHz, '16', samples);
    return waveFile.toBuffer();
};

export const generateSounds = (outputDirectory: string): void => {
    mkdirSync(outputDirectory, { recursive: true });
    for (const { fileName, harmonics, tones } of CUES) {
        const samples = tones.flatMap((tone): number[] =>
            synthesizeTone(tone, harmonics),
        );
        writeFileSync(
            join(outputDirectory, fileName),
            encodeWav(normalizeSamples(samples), SAMPLE_RATE_HZ),
        );
    }
    // Looped to keep background audio active; also a silent notification sound.
    writeFileSync(
        join(outputDirectory, 'silence.wav'),
        encodeWav(
            createSilence(SILENCE_DURATION_SECONDS * SILENCE_SAMPLE_RATE_HZ),
            SILENCE_SAMPLE_RATE_HZ,
        ),
    );
};
