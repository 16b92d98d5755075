import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { performAction, waitForSeconds } from './app';

const ROW_LABEL = /^Open (.*), [\d:]+ · \d+ steps?$/;

const getRow = (name: string) =>
    screen
        .getAllByLabelText(ROW_LABEL)
        .findLast(
            (row) => ROW_LABEL.exec(row.props.accessibilityLabel)![1] === name,
        )!;

/** Returns the names of the mounted rows, by the title of their section. */
export const listSections = () => {
    const headings = new Set(screen.getAllByRole('heading').slice(1));
    const rows = new Set(screen.queryAllByLabelText(ROW_LABEL));
    const namesByTitle: Record<string, string[]> = {};
    let names: string[] = [];
    for (const node of screen.root.findAll(() => true)) {
        if (headings.has(node)) {
            names = namesByTitle[node.props.children] = [];
        } else if (rows.has(node)) {
            names.push(ROW_LABEL.exec(node.props.accessibilityLabel)![1]);
        }
    }
    return namesByTitle;
};

export const openRoutine = (name: string) =>
    performAction(() => fireEvent.press(getRow(name)));

export const openRowMenu = (name: string) =>
    performAction(() => fireEvent(getRow(name), 'longPress'));

export const listRowActions = (name: string) =>
    getRow(name).props.accessibilityActions.map(
        ({ label }: { label: string }) => label,
    );

export const performRowAction = (name: string, actionName: string) =>
    performAction(() =>
        fireEvent(getRow(name), 'accessibilityAction', {
            nativeEvent: { actionName },
        }),
    );

/** Presses the control labelled `label` twice before anything can settle. */
export const pressButtonTwice = (label: string) => {
    const button = screen.getAllByLabelText(label).at(-1)!;
    return performAction(() => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
};

/** Reports the sizes of a phone to the list, so that it fills its window. */
export const layOutList = async () => {
    const rowHeight = 98;
    const list = screen.UNSAFE_getByType(FlatList);
    const scrollView = list.findByType('RCTScrollView' as never);
    const createLayoutEvent = (y: number, height: number) => ({
        nativeEvent: { layout: { x: 0, y, width: 390, height } },
    });
    await performAction(() => {
        scrollView.props.onLayout(createLayoutEvent(0, 700));
        list.findAll(
            ({ type, props }) => type === ('View' as never) && props.onLayout,
        ).forEach((cell, index) =>
            cell.props.onLayout(
                createLayoutEvent(index * rowHeight, rowHeight),
            ),
        );
        fireEvent(
            scrollView,
            'contentSizeChange',
            390,
            list.props.data.length * rowHeight,
        );
    });
    for (let batchIndex = 0; batchIndex < 10; batchIndex += 1) {
        await waitForSeconds(0.1);
    }
};
