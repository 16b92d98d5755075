export const countCodePoints = (text: string): number =>
    Array.from(text).length;

export const truncateCodePoints = (text: string, maxLength: number): string =>
    Array.from(text).slice(0, maxLength).join('');
