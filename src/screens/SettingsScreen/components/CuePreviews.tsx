import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@src/components/ui/Button';
import { TONE_NAMES, TONES } from '@src/core/cues/cue';
import { signalTone } from '@src/services/signalTone';
import { useServices, useSettingsStore } from '@src/state/hooks';

import { styles } from './CuePreviews.styles';

/** A preview is an explicit request, so it sounds even with Sounds off. */
export const CuePreviews = (): ReactNode => {
    const services = useServices();
    const vibration = useSettingsStore(({ settings }) => settings.vibration);
    return (
        <View style={styles.grid}>
            {TONES.map((tone) => (
                <Button
                    key={tone}
                    isCompact
                    icon="volume-medium"
                    label={TONE_NAMES[tone]}
                    aria-label={`Play ${TONE_NAMES[tone]} cue`}
                    onPress={() =>
                        signalTone(services, tone, { sound: true, vibration })
                    }
                    style={styles.button}
                />
            ))}
        </View>
    );
};
