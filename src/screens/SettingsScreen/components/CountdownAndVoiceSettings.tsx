import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LabeledRow } from '@src/components/ui/LabeledRow';
import { PillGroup } from '@src/components/ui/PillGroup';
import { RowCard } from '@src/components/ui/RowCard';
import { CALL_SETS } from '@src/core/cues/spokenCalls';
import type { Settings } from '@src/core/settings/schema';
import { useServices } from '@src/state/hooks';

import { useSetting } from '../hooks/useSetting';
import { styles } from './CountdownAndVoiceSettings.styles';

const GET_READY_OPTIONS = [
    { value: 0, label: 'Off' },
    { value: 5, label: '5 s' },
    { value: 10, label: '10 s' },
] as const;

const SPOKEN_CALL_OPTIONS = [
    { value: 'off', label: 'Off' },
    { value: 'english', label: 'English' },
    { value: 'dojang', label: 'Dojang' },
] as const;

const SPOKEN_CALL_HINTS: Record<Settings['spokenCalls'], string> = {
    off: 'A voice calls each phase',
    english: 'Says the phase and the round',
    dojang: 'Says commands in Korean',
};

export const CountdownAndVoiceSettings = (): ReactNode => {
    const { speech, logError } = useServices();
    const [getReadySec, saveGetReadySec] = useSetting('getReadySec');
    const [spokenCalls, saveSpokenCalls] = useSetting('spokenCalls');
    const [sound] = useSetting('sound');

    const chooseSpokenCalls = (choice: Settings['spokenCalls']): void => {
        saveSpokenCalls(choice);
        const sample = CALL_SETS[choice].getReady;
        if (sample && sound) {
            speech.speak(sample).catch((error: unknown) => {
                logError(`speech.speak failed for the ${choice} sample`, error);
            });
        }
    };

    return (
        <RowCard>
            <View style={styles.choice}>
                <LabeledRow
                    icon="hourglass-outline"
                    label="Get ready"
                    hint="Counts down to the first phase"
                />
                <PillGroup
                    label="Get ready"
                    options={GET_READY_OPTIONS}
                    value={getReadySec}
                    onChange={saveGetReadySec}
                />
            </View>
            <View style={styles.choice}>
                <LabeledRow
                    icon="megaphone-outline"
                    label="Spoken calls"
                    hint={
                        sound
                            ? SPOKEN_CALL_HINTS[spokenCalls]
                            : 'Muted while Sounds is off'
                    }
                />
                <PillGroup
                    label="Spoken calls"
                    options={SPOKEN_CALL_OPTIONS}
                    value={spokenCalls}
                    onChange={chooseSpokenCalls}
                />
            </View>
        </RowCard>
    );
};
