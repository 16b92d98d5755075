import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@src/components/ui/IconButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { Touchable } from '@src/components/ui/Touchable';
import { describePhase, describeRound } from '@src/core/run/describeRun';
import {
    getCurrentStep,
    getRemainingSec,
    isRunInProgress,
} from '@src/core/run/selectors';
import { formatDuration } from '@src/core/text/formatDuration';
import { joinDetails } from '@src/core/text/joinDetails';
import { useRunStore, useRunTime, useStores } from '@src/state/hooks';
import { useTheme } from '@src/theme/theme';
import { useRunColors } from '@src/theme/useRunColors';

import { useStackNavigation } from './routes';
import { styles } from './RunBar.styles';

const RemainingTime = (): ReactNode => (
    <ThemedText variant="largeNumber">
        {formatDuration(useRunTime(getRemainingSec))}
    </ThemedText>
);

/** Leads back to the Timer while a run is in progress. */
export const RunBar = (): ReactNode => {
    const { colors } = useTheme();
    const navigation = useStackNavigation();
    const isFocused = useIsFocused();
    const { pause, resume } = useStores().run.getState();
    const run = useRunStore(({ checkpoint }) => checkpoint);
    const { accent, surface } = useRunColors(run);
    if (!run || !isRunInProgress(run) || !isFocused) {
        return null;
    }

    const isPaused = run.state === 'paused';
    const phase = joinDetails([describePhase(run), isPaused ? 'Paused' : '']);
    return (
        <View style={styles.container}>
            <View style={[styles.bar, { backgroundColor: surface }]}>
                <Touchable
                    aria-label={`Open timer, ${run.routineName}, ${phase}`}
                    onPress={() => navigation.navigate('Timer')}
                    style={styles.link}
                >
                    <RemainingTime />
                    <View style={styles.texts}>
                        <ThemedText
                            variant="label"
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.3}
                            style={{ color: accent }}
                        >
                            {phase}
                        </ThemedText>
                        <ThemedText
                            variant="caption"
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.3}
                        >
                            {joinDetails([
                                describeRound(getCurrentStep(run)),
                                run.routineName,
                            ])}
                        </ThemedText>
                    </View>
                </Touchable>
                <IconButton
                    icon={isPaused ? 'play' : 'pause'}
                    label={isPaused ? 'Resume' : 'Pause'}
                    color={colors.inverseText}
                    backgroundColor={accent}
                    onPress={isPaused ? resume : pause}
                />
            </View>
        </View>
    );
};
