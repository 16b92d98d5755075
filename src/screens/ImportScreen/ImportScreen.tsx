import { useMemo, useState, type ReactNode } from 'react';

import { Footer } from '@src/components/layout/Footer';
import { Header } from '@src/components/layout/Header';
import { Screen } from '@src/components/layout/Screen';
import { Button } from '@src/components/ui/Button';
import { RoutineOverview } from '@src/components/ui/RoutineOverview';
import { parseMessage } from '@src/core/sharing/parseMessage';
import type { ScreenProps } from '@src/navigation/routes';
import { useAddRoutine } from '@src/navigation/useAddRoutine';

import { MessageForm } from './components/MessageForm';

export const ImportScreen = ({
    navigation,
    route,
}: ScreenProps<'Import'>): ReactNode => {
    const [text, setText] = useState(route.params?.text ?? '');
    const { draft, errorMessage } = useMemo(() => parseMessage(text), [text]);
    const addRoutine = useAddRoutine();

    return (
        <Screen>
            <Header title="Import" onBack={() => navigation.goBack()} />
            {draft ? (
                <>
                    <RoutineOverview
                        routine={draft}
                        titleVariant="heading"
                        description="Saving adds it as a new routine. Your other routines stay as they are."
                    />
                    <Footer>
                        <Button
                            isCompact
                            label="Paste another"
                            onPress={() => setText('')}
                        />
                        <Button
                            variant="primary"
                            label="Save routine"
                            onPress={() =>
                                void addRoutine(draft, 'Routine saved')
                            }
                        />
                    </Footer>
                </>
            ) : (
                <MessageForm
                    text={text}
                    errorMessage={text.trim() === '' ? undefined : errorMessage}
                    onChangeText={setText}
                />
            )}
        </Screen>
    );
};
