import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@src/components/ui/Button';
import { ErrorText } from '@src/components/ui/ErrorText';
import { Pill } from '@src/components/ui/Pill';
import { SectionTitle } from '@src/components/ui/SectionTitle';
import { TextField } from '@src/components/ui/TextField';
import { toggleElement } from '@src/core/collections/toggleElement';
import {
    addTechnique,
    type PhaseFormValues,
} from '@src/core/routine/phaseForm';
import { techniqueSchema } from '@src/core/routine/schema';
import { STANDARD_KICK_NAMES } from '@src/core/routine/techniques';

import { styles } from './dialog.styles';

interface TechniquesFieldProps {
    control: Control<PhaseFormValues>;
}

export const TechniquesField = ({
    control,
}: TechniquesFieldProps): ReactNode => {
    const techniques = useController({ control, name: 'techniques' });
    const {
        field: { ref: inputRef, value: typedText, onChange: setTypedText },
        fieldState: { error: typedTextError },
    } = useController({
        control,
        name: 'newTechnique',
        rules: { deps: 'techniques' },
    });
    const selectedNames = techniques.field.value;
    // The user's own technique keeps its pill after it is deselected.
    const [listedNames, setListedNames] = useState(STANDARD_KICK_NAMES);
    const names = [...new Set([...listedNames, ...selectedNames])];
    const canAdd = techniqueSchema.safeParse(typedText).success;

    const toggleName = (name: string): void => {
        setListedNames(names);
        techniques.field.onChange(toggleElement(selectedNames, name));
    };

    const addTypedName = (): void => {
        if (canAdd) {
            techniques.field.onChange(addTechnique(selectedNames, typedText));
            setTypedText('');
        }
    };

    return (
        <>
            <SectionTitle
                title="Techniques"
                hint={`${selectedNames.length} chosen`}
            />
            <View style={styles.pills}>
                {names.map((name) => (
                    <Pill
                        key={name}
                        role="checkbox"
                        label={name}
                        isSelected={selectedNames.includes(name)}
                        onPress={() => toggleName(name)}
                    />
                ))}
            </View>
            <ErrorText message={techniques.fieldState.error?.message} />
            <View style={styles.fieldRow}>
                <View style={styles.field}>
                    <TextField
                        ref={inputRef}
                        isOnCard
                        label="Your own technique"
                        placeholder="e.g. Cut kick"
                        returnKeyType="done"
                        value={typedText}
                        onChangeText={setTypedText}
                        onSubmitEditing={addTypedName}
                        errorMessage={typedTextError?.message}
                    />
                </View>
                <Button
                    label="Add"
                    aria-label="Add technique"
                    disabled={!canAdd}
                    onPress={addTypedName}
                    style={styles.addButton}
                />
            </View>
        </>
    );
};
