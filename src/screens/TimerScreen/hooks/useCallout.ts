import { useMemo } from 'react';

import { findCalloutIndex, listCallouts } from '@src/core/cues/callouts';
import type { ActiveRun } from '@src/core/run/schema';
import { getStepElapsedMs } from '@src/core/run/selectors';
import { useRunTime, useSettingsStore } from '@src/state/hooks';

/** Returns "Switch sides" or a reaction call while one is due. */
export const useCallout = (run: ActiveRun): string | undefined => {
    const warningLeadSec = useSettingsStore(
        ({ settings }) => settings.warningLeadSec,
    );
    const callouts = useMemo(
        () => listCallouts(run, warningLeadSec),
        [run, warningLeadSec],
    );
    const index = useRunTime((latestRun) =>
        findCalloutIndex(callouts, getStepElapsedMs(latestRun)),
    );
    return run.state === 'running' ? callouts[index]?.text : undefined;
};
