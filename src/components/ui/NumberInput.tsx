import { useState, type ReactNode } from 'react';

import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

export interface NumberInputProps extends Omit<
    ThemedTextInputProps,
    'value' | 'onChange' | 'onChangeText'
> {
    /** Shown whenever the user is not typing. */
    text: string;
    /** Called on each keystroke; an empty field is 0. */
    onChange: (value: number) => void;
}

/** Shows the digits as typed until blur, so nothing is clamped or rewritten. */
export const NumberInput = ({
    text,
    onChange,
    onBlur,
    ...inputProps
}: NumberInputProps): ReactNode => {
    const [typedText, setTypedText] = useState<string | null>(null);
    return (
        <ThemedTextInput
            inputMode="numeric"
            maxLength={3}
            selectTextOnFocus
            {...inputProps}
            value={typedText ?? text}
            onChangeText={(newText) => {
                const digits = newText.replace(/\D/g, '');
                setTypedText(digits);
                onChange(Number(digits));
            }}
            onBlur={(event) => {
                setTypedText(null);
                onBlur?.(event);
            }}
        />
    );
};
