import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@src/components/ui/Card';
import { Icon, type IconName } from '@src/components/ui/Icon';
import { PillGroup } from '@src/components/ui/PillGroup';
import { ThemedText } from '@src/components/ui/ThemedText';
import { CALL_SETS } from '@src/core/cues/spokenCalls';
import type { Settings } from '@src/core/settings/schema';
import { useServices } from '@src/state/hooks';

import { useSetting } from '../hooks/useSetting';
import { useStyles } from './settingsCard.styles';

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

interface ChoiceSectionProps {
    icon: IconName;
    title: string;
    hint: string;
    children: ReactNode;
}

const ChoiceSection = ({
    icon,
    title,
    hint,
    children,
}: ChoiceSectionProps): ReactNode => {
    const styles = useStyles();
    return (
        <View style={styles.choice}>
            <View style={styles.titleRow}>
                <Icon name={icon} size={20} />
                <View style={styles.texts}>
                    <ThemedText>{title}</ThemedText>
                    <ThemedText variant="caption" tone="secondaryText">
                        {hint}
                    </ThemedText>
                </View>
            </View>
            {children}
        </View>
    );
};

export const CountdownAndVoiceSettings = (): ReactNode => {
    const styles = useStyles();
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
        <Card style={styles.card}>
            <ChoiceSection
                icon="hourglass-outline"
                title="Get ready"
                hint="Counts down to the first phase"
            >
                <PillGroup
                    label="Get ready"
                    options={GET_READY_OPTIONS}
                    value={getReadySec}
                    onChange={saveGetReadySec}
                />
            </ChoiceSection>
            <View style={styles.divider} />
            <ChoiceSection
                icon="megaphone-outline"
                title="Spoken calls"
                hint={
                    sound
                        ? SPOKEN_CALL_HINTS[spokenCalls]
                        : 'Muted while Sounds is off'
                }
            >
                <PillGroup
                    label="Spoken calls"
                    options={SPOKEN_CALL_OPTIONS}
                    value={spokenCalls}
                    onChange={chooseSpokenCalls}
                />
            </ChoiceSection>
        </Card>
    );
};
