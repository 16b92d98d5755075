import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Footer } from '@src/components/layout/Footer';
import { Screen } from '@src/components/layout/Screen';
import { Button } from '@src/components/ui/Button';
import { Icon } from '@src/components/ui/Icon';
import { ThemedText } from '@src/components/ui/ThemedText';

import { useStyles } from './ErrorScreen.styles';

const TEXTS = {
    launch: {
        title: "Couldn't open your data",
        message:
            "Your routines and history haven't been changed. If trying again doesn't help, free up some space on this device.",
    },
    render: {
        title: 'Something went wrong',
        message:
            'Your saved routines and history are safe, and a running timer keeps going.',
    },
};

interface ErrorScreenProps {
    cause: keyof typeof TEXTS;
    onRetry: () => void;
}

export const ErrorScreen = ({
    cause,
    onRetry,
}: ErrorScreenProps): ReactNode => {
    const styles = useStyles();
    const { title, message } = TEXTS[cause];
    return (
        <Screen>
            <ScrollView contentContainerStyle={styles.content}>
                <View style={styles.badge}>
                    <Icon name="alert" size={44} />
                </View>
                <ThemedText role="heading" variant="title" style={styles.text}>
                    {title}
                </ThemedText>
                <ThemedText tone="secondaryText" style={styles.text}>
                    {message}
                </ThemedText>
            </ScrollView>
            <Footer>
                <Button
                    variant="primary"
                    icon="refresh"
                    label="Retry"
                    onPress={() => onRetry()}
                />
            </Footer>
        </Screen>
    );
};
