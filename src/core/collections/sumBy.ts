export const sumBy = <T>(
    elements: readonly T[],
    getValue: (element: T) => number,
): number => elements.reduce((sum, element) => sum + getValue(element), 0);
