import {
    StackActions,
    type InitialState,
    type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { buildSession } from '@src/core/run/buildSession';
import type { ActiveRun } from '@src/core/run/schema';
import { isRunInProgress } from '@src/core/run/selectors';
import { addChangeListener } from '@src/state/addChangeListener';
import { useRunStore, useStores } from '@src/state/hooks';
import type { RunState } from '@src/state/runStore';

import type { StackParams } from './routes';

/** Returns the ended run whose Summary the user has not seen, if any. */
const selectUnpresentedRun = ({
    checkpoint,
    presentedSessionId,
}: RunState): ActiveRun | null =>
    isRunInProgress(checkpoint) || checkpoint?.sessionId === presentedSessionId
        ? null
        : checkpoint;

const buildSummaryParams = (run: ActiveRun): StackParams['Summary'] => ({
    session: buildSession(run),
    source: 'run',
});

/** Opens the app on the Timer or the Summary if `state` has a run for one. */
export const buildInitialState = (state: RunState): InitialState => {
    const tabs = { name: 'Tabs' };
    if (isRunInProgress(state.run)) {
        return { routes: [tabs, { name: 'Timer' }] };
    }
    const endedRun = selectUnpresentedRun(state);
    return {
        routes: endedRun
            ? [tabs, { name: 'Summary', params: buildSummaryParams(endedRun) }]
            : [tabs],
    };
};

/** Opens the Summary when a run ends, and handles presses on notifications. */
export const useRunNavigation = (
    navigation: NavigationContainerRef<StackParams>,
): void => {
    const stores = useStores();
    const endedRun = useRunStore(selectUnpresentedRun);

    const openSummary = useEffectEvent((run: ActiveRun): void => {
        const route = navigation.getCurrentRoute();
        if (
            route?.name === 'Summary' &&
            route.params.session.id === run.sessionId
        ) {
            return;
        }
        const params = buildSummaryParams(run);
        navigation.dispatch(
            route?.name === 'Timer'
                ? StackActions.replace('Summary', params)
                : StackActions.push('Summary', params),
        );
    });

    useEffect(() => {
        if (!endedRun) {
            return;
        }
        stores.run.getState().markSummaryPresented(endedRun.sessionId);
        if (navigation.getCurrentRoute()?.name === 'Editor') {
            // The Summary must not interrupt typing.
            stores.feedback
                .getState()
                .showToast({ message: `${endedRun.routineName} finished` });
        } else {
            openSummary(endedRun);
        }
    }, [endedRun, navigation, stores]);

    useEffect(
        () =>
            addChangeListener(stores.run, 'openRequestCount', () => {
                const { run } = stores.run.getState();
                if (isRunInProgress(run)) {
                    navigation.navigate('Timer', undefined, { pop: true });
                } else if (run) {
                    openSummary(run);
                }
            }),
        [navigation, stores],
    );
};
