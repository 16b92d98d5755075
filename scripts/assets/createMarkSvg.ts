// Draws the mark: the Hangul letter siot inside an open, two-color timer ring.
export interface MarkColors {
    letter: string;
    firstArc: string;
    secondArc: string;
}

// All lengths are SVG user units, with the origin at the ring's center.
const RING_RADIUS = 330;
const RING_STROKE_WIDTH = 80;
const MARK_DIAMETER = 2 * RING_RADIUS + RING_STROKE_WIDTH;

// Slanted with a flat base: an upright siot in a ring resembles a peace sign.
const LETTER_PATH = [
    'M 6 -188 H 90',
    'C 80 -146 66 -107 50 -70',
    'C 86 4 127 69 180 126 H 78',
    'C 49 91 24 54 2 15',
    'C -23 56 -50 93 -81 126 H -185',
    'C -94 38 -31 -66 6 -188 Z',
].join(' ');

// Angles run clockwise from 12 o'clock, like the countdown ring.
const formatRingPoint = (angleDegrees: number): string => {
    const angleRadians = (angleDegrees * Math.PI) / 180;
    const x = RING_RADIUS * Math.sin(angleRadians);
    const y = -RING_RADIUS * Math.cos(angleRadians);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
};

// The large-arc flag is 0, so the arc must span at most 180 degrees.
const createArcElement = (
    startDegrees: number,
    endDegrees: number,
    color: string,
): string => `
    <path d="M ${formatRingPoint(startDegrees)}
        A ${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${formatRingPoint(endDegrees)}"
        fill="none" stroke="${color}" stroke-width="${RING_STROKE_WIDTH}"
        stroke-linecap="round"/>`;

// markScale is the ring's outer diameter divided by the image width.
export const createMarkSvg = (
    colors: MarkColors,
    markScale: number,
): string => {
    const size = MARK_DIAMETER / markScale;
    return `
        <svg xmlns="http://www.w3.org/2000/svg"
            viewBox="${-size / 2} ${-size / 2} ${size} ${size}">
            ${createArcElement(0, 150, colors.firstArc)}
            ${createArcElement(170, 320, colors.secondArc)}
            <path d="${LETTER_PATH}" fill="${colors.letter}"
                stroke="${colors.letter}" stroke-width="20"
                stroke-linejoin="round"/>
        </svg>`;
};
