/** Removes `element` if `elements` includes it, and appends it otherwise. */
export const toggleElement = <T>(elements: T[], element: T): T[] =>
    elements.includes(element)
        ? elements.filter((other) => other !== element)
        : [...elements, element];
