import {
    StackActions,
    type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, type RefObject } from 'react';
import { Keyboard } from 'react-native';

import { isRoutineUrl } from '@src/core/sharing/link';
import { useServices, useStores } from '@src/state/hooks';

import type { StackParams } from './routes';

const openImport = (
    navigation: NavigationContainerRef<StackParams>,
    url: string,
): void => {
    const route = navigation.getCurrentRoute();
    const params = { text: url };
    Keyboard.dismiss();
    // A push keeps an Editor and its changes below. The Timer is left, as by
    // its chevron: the run continues, and ends on the Summary.
    navigation.dispatch(
        route?.name === 'Import' || route?.name === 'Timer'
            ? StackActions.replace('Import', params)
            : StackActions.push('Import', params),
    );
};

/** Opens Import for a routine link that launches the app or arrives later. */
export const useIncomingLinks = (
    navigation: NavigationContainerRef<StackParams>,
    isLaunchUrlReadRef: RefObject<boolean>,
): void => {
    const { links, logError } = useServices();
    const { feedback } = useStores();

    useEffect(() => {
        if (isLaunchUrlReadRef.current) {
            return;
        }
        isLaunchUrlReadRef.current = true;
        links
            .getInitialUrl()
            .then((url) => {
                if (url !== null && isRoutineUrl(url)) {
                    openImport(navigation, url);
                }
            })
            .catch((error: unknown) =>
                logError('Opening the launch URL failed', error),
            );
    }, [isLaunchUrlReadRef, links, logError, navigation]);

    useEffect(
        () =>
            links.addUrlListener((url) => {
                if (isRoutineUrl(url)) {
                    feedback.getState().hidePrompt();
                    openImport(navigation, url);
                }
            }),
        [feedback, links, navigation],
    );
};
