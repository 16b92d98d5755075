import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@src/components/ui/Card';
import { Icon } from '@src/components/ui/Icon';
import { Stepper } from '@src/components/ui/Stepper';
import { SwitchRow } from '@src/components/ui/SwitchRow';
import { ThemedText } from '@src/components/ui/ThemedText';
import { MAX_WARNING_LEAD_SEC } from '@src/core/settings/schema';
import { useSettingsStore } from '@src/state/hooks';

import { useSetting } from '../hooks/useSetting';
import { useStyles } from './settingsCard.styles';

const WarningLeadRow = (): ReactNode => {
    const styles = useStyles();
    const leadSec = useSettingsStore(({ settings }) => settings.warningLeadSec);
    const updateSettings = useSettingsStore((state) => state.updateSettings);
    // Rapid taps can arrive before a button is disabled, so each one is clamped.
    const stepLead = (direction: number): void =>
        void updateSettings(({ warningLeadSec }) => ({
            warningLeadSec: Math.min(
                Math.max(warningLeadSec + direction, 0),
                MAX_WARNING_LEAD_SEC,
            ),
        }));
    return (
        <View style={[styles.titleRow, styles.section]}>
            <Icon name="alarm-outline" size={20} />
            <ThemedText style={styles.texts}>Warning before end</ThemedText>
            <Stepper
                name="warning before end"
                canDecrease={leadSec > 0}
                canIncrease={leadSec < MAX_WARNING_LEAD_SEC}
                onStep={stepLead}
            >
                <ThemedText aria-live="polite" variant="number">
                    {leadSec === 0 ? 'Off' : `${leadSec} s`}
                </ThemedText>
            </Stepper>
        </View>
    );
};

export const TrainingSettings = (): ReactNode => {
    const styles = useStyles();
    const [keepScreenOn, saveKeepScreenOn] = useSetting('keepScreenOn');
    const [sound, saveSound] = useSetting('sound');
    const [vibration, saveVibration] = useSetting('vibration');
    return (
        <Card style={styles.card}>
            <SwitchRow
                icon="phone-portrait-outline"
                label="Keep screen on"
                isOn={keepScreenOn}
                onChange={saveKeepScreenOn}
            />
            <View style={styles.divider} />
            <SwitchRow
                icon="volume-high-outline"
                label="Sounds"
                hint="Tones and spoken calls"
                isOn={sound}
                onChange={saveSound}
            />
            <View style={styles.divider} />
            <SwitchRow
                icon="pulse-outline"
                label="Vibration"
                isOn={vibration}
                onChange={saveVibration}
            />
            <View style={styles.divider} />
            <WarningLeadRow />
        </Card>
    );
};
