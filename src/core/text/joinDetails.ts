/** Joins the non-empty `details` with a middle dot. */
export const joinDetails = (details: string[]): string =>
    details.filter((detail) => detail !== '').join(' · ');
