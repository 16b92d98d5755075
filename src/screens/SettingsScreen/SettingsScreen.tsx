import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { contentStyles } from '@src/components/layout/content.styles';
import { Header } from '@src/components/layout/Header';
import { Screen } from '@src/components/layout/Screen';
import { PillGroup } from '@src/components/ui/PillGroup';
import { SectionTitle } from '@src/components/ui/SectionTitle';
import { ThemedText } from '@src/components/ui/ThemedText';

import { version } from '../../../package.json';
import { CountdownAndVoiceSettings } from './components/CountdownAndVoiceSettings';
import { CuePreviews } from './components/CuePreviews';
import { PermissionBanner } from './components/PermissionBanner';
import { ReminderList } from './components/ReminderList';
import { TrainingSettings } from './components/TrainingSettings';
import { useSetting } from './hooks/useSetting';
import { styles } from './SettingsScreen.styles';

const THEME_OPTIONS = [
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
    { value: 'system', label: 'System' },
] as const;

export const SettingsScreen = (): ReactNode => {
    const [theme, saveTheme] = useSetting('theme');
    const scrollRef = useRef<ScrollView>(null);
    useScrollToTop(scrollRef);
    return (
        <Screen>
            <Header title="Settings" />
            <ScrollView
                ref={scrollRef}
                // Otherwise it takes the first tap in the reminder dialog to hide the keyboard.
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={contentStyles.scrollContent}
            >
                <PermissionBanner />
                <SectionTitle title="Appearance" />
                <PillGroup
                    label="Theme"
                    options={THEME_OPTIONS}
                    value={theme}
                    onChange={saveTheme}
                />
                <SectionTitle title="During training" />
                <TrainingSettings />
                <SectionTitle title="Reminders" />
                <ReminderList />
                <SectionTitle title="Countdown and voice" />
                <CountdownAndVoiceSettings />
                <SectionTitle title="Cues" hint="Tap to listen" />
                <CuePreviews />
                <ThemedText
                    variant="caption"
                    tone="secondaryText"
                    style={styles.version}
                >
                    Sijak {version}
                </ThemedText>
            </ScrollView>
        </Screen>
    );
};
