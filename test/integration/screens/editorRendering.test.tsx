import * as phaseLineModule from '@src/components/ui/PhaseLine';

import { buildGroup, buildPhase, buildRoutine } from '../../fixtures/routines';
import { pressButton, typeText } from '../../helpers/app';
import { listPhaseRows, openInEditor } from '../../helpers/editor';

const renderPhaseLine = jest.spyOn(phaseLineModule, 'PhaseLine');

const buildPhases = (length: number) =>
    Array.from({ length }, (_, index) => buildPhase('kicks', 5 + (index % 40)));

const ROUTINE = buildRoutine('Many', [
    buildGroup(1, buildPhases(5)),
    ...buildPhases(195),
]);

describe('with 200 phases', () => {
    beforeEach(() => openInEditor(ROUTINE));

    test('only a window of the rows is mounted', () => {
        expect(listPhaseRows().length).toBeLessThan(50);
    });

    test.each([
        ['Name', 'Many more'],
        ['Repeat', '2'],
    ])('a keystroke in %s re-renders no phase row', async (label, text) => {
        renderPhaseLine.mockClear();

        await typeText(label, text);

        expect(renderPhaseLine).not.toHaveBeenCalled();
    });

    test('editing a phase re-renders its row alone, and only on Done', async () => {
        renderPhaseLine.mockClear();

        await pressButton(/^Edit Kicks 0:06 · In group/);
        await typeText('Seconds', '7');
        await typeText('Label (optional)', 'Left leg');
        expect(renderPhaseLine).not.toHaveBeenCalled();
        await pressButton('Done');

        expect(renderPhaseLine).toHaveBeenCalledTimes(1);
    });
});
