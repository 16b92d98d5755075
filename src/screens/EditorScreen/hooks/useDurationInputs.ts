import { useState } from 'react';
import { Keyboard } from 'react-native';

interface DurationParts {
    minutes: number;
    seconds: number;
}

interface PartInputProps {
    text: string;
    onChange: (value: number) => void;
    onBlur: () => void;
}

interface DurationInputs {
    minutesProps: PartInputProps;
    secondsProps: PartInputProps;
    /** Ends typing and replaces both parts. */
    setDuration: (durationSec: number) => void;
}

/** Binds two `NumberInput`s. Seconds carry into minutes only on blur. */
export const useDurationInputs = (
    durationSec: number,
    onChange: (durationSec: number) => void,
): DurationInputs => {
    const [typedParts, setTypedParts] = useState<DurationParts | null>(null);
    const parts = typedParts ?? {
        minutes: Math.floor(durationSec / 60),
        seconds: durationSec % 60,
    };

    const bindPart = (
        name: keyof DurationParts,
        digitCount: number,
    ): PartInputProps => ({
        text: String(parts[name]).padStart(digitCount, '0'),
        onChange: (value) => {
            const newParts = { ...parts, [name]: value };
            setTypedParts(newParts);
            onChange(newParts.minutes * 60 + newParts.seconds);
        },
        onBlur: () => setTypedParts(null),
    });

    return {
        minutesProps: bindPart('minutes', 1),
        secondsProps: bindPart('seconds', 2),
        setDuration: (newDurationSec) => {
            Keyboard.dismiss();
            setTypedParts(null);
            onChange(newDurationSec);
        },
    };
};
