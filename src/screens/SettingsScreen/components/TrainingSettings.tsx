import type { ReactNode } from 'react';

import { LabeledRow } from '@src/components/ui/LabeledRow';
import { RowCard } from '@src/components/ui/RowCard';
import { Stepper } from '@src/components/ui/Stepper';
import { SwitchRow } from '@src/components/ui/SwitchRow';
import { ThemedText } from '@src/components/ui/ThemedText';
import { MAX_WARNING_LEAD_SEC } from '@src/core/settings/schema';
import { useSettingsStore } from '@src/state/hooks';

import { useSetting } from '../hooks/useSetting';

const WarningLeadRow = (): ReactNode => {
    const leadSec = useSettingsStore(({ settings }) => settings.warningLeadSec);
    const updateSettings = useSettingsStore((state) => state.updateSettings);
    const valueText = leadSec === 0 ? 'Off' : `${leadSec} s`;
    // Rapid taps can arrive before a button is disabled, so each one is clamped.
    const stepLead = (direction: number): void =>
        void updateSettings(({ warningLeadSec }) => ({
            warningLeadSec: Math.min(
                Math.max(warningLeadSec + direction, 0),
                MAX_WARNING_LEAD_SEC,
            ),
        }));
    return (
        <LabeledRow icon="alarm-outline" label="Warning before end">
            <Stepper
                name="warning before end"
                valueText={valueText}
                canDecrease={leadSec > 0}
                canIncrease={leadSec < MAX_WARNING_LEAD_SEC}
                onStep={stepLead}
            >
                <ThemedText variant="number">{valueText}</ThemedText>
            </Stepper>
        </LabeledRow>
    );
};

export const TrainingSettings = (): ReactNode => {
    const [keepScreenOn, saveKeepScreenOn] = useSetting('keepScreenOn');
    const [sound, saveSound] = useSetting('sound');
    const [vibration, saveVibration] = useSetting('vibration');
    return (
        <RowCard>
            <SwitchRow
                icon="phone-portrait-outline"
                label="Keep screen on"
                isOn={keepScreenOn}
                onChange={saveKeepScreenOn}
            />
            <SwitchRow
                icon="volume-high-outline"
                label="Sounds"
                hint="Tones and spoken calls"
                isOn={sound}
                onChange={saveSound}
            />
            <SwitchRow
                icon="pulse-outline"
                label="Vibration"
                isOn={vibration}
                onChange={saveVibration}
            />
            <WarningLeadRow />
        </RowCard>
    );
};
