import type { PhaseType } from './phaseTypes';

export interface TimelineSegment {
    type: PhaseType;
    durationSec: number;
}

// More segments than this are under 4 points wide on the narrowest phone.
const MAX_SEGMENT_COUNT = 42;

const sumByType = (segments: TimelineSegment[]): TimelineSegment[] => {
    const totals = new Map<PhaseType, number>();
    for (const { type, durationSec } of segments) {
        totals.set(type, (totals.get(type) ?? 0) + durationSec);
    }
    return Array.from(totals, ([type, durationSec]) => ({ type, durationSec }));
};

/**
 * Returns at most `MAX_SEGMENT_COUNT` segments. A longer list is cut into
 * chunks that are summed by type, which keeps the share of each type exact.
 */
export const buildTimeline = (steps: TimelineSegment[]): TimelineSegment[] => {
    if (steps.length <= MAX_SEGMENT_COUNT) {
        return steps;
    }
    const chunkCount = Math.floor(MAX_SEGMENT_COUNT / sumByType(steps).length);
    const chunkLength = Math.ceil(steps.length / chunkCount);
    const segments: TimelineSegment[] = [];
    for (let start = 0; start < steps.length; start += chunkLength) {
        segments.push(...sumByType(steps.slice(start, start + chunkLength)));
    }
    return segments;
};
