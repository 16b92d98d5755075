import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { WaveFile } from 'wavefile';

import { TONE_DURATION_MS, TONES, type Tone } from '@src/core/cues/cue';
import { getSoundFile } from '@src/services/device/platformNotifications';

const FULL_SCALE = 32768;

const readSound = (tone: Tone, hasSound = true) => {
    const fileName = getSoundFile({ tone, hasSound, hasVibration: true });
    const waveFile = new WaveFile(
        readFileSync(join(__dirname, '../../assets/sounds', fileName)),
    );
    const { sampleRate } = waveFile.fmt as { sampleRate: number };
    return {
        amplitudes: Array.from(
            waveFile.getSamples(),
            (sample) => Math.abs(sample) / FULL_SCALE,
        ),
        samplesPerMs: sampleRate / 1000,
    };
};

describe.each(TONES)('the %s tone', (tone) => {
    const { amplitudes, samplesPerMs } = readSound(tone);

    test('reaches half of full scale within 10 ms', () => {
        const onset = amplitudes.slice(0, 10 * samplesPerMs);

        expect(Math.max(...onset)).toBeGreaterThan(0.5);
    });

    test('peaks near full scale without clipping', () => {
        const peak = Math.max(...amplitudes);

        expect(peak).toBeGreaterThan(0.85);
        expect(peak).toBeLessThan(0.99);
    });

    test('ends within its TONE_DURATION_MS, before speech starts', () => {
        expect(amplitudes.length / samplesPerMs).toBeLessThanOrEqual(
            TONE_DURATION_MS[tone],
        );
    });
});

test('the sound of a vibration-only cue is inaudible', () => {
    const { amplitudes } = readSound('work', false);

    expect(Math.max(...amplitudes)).toBeLessThan(0.001);
});
