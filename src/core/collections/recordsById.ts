/** Replaces the record that has `record.id`, or appends `record`. */
export const upsertById = <T extends { id: string }>(
    records: T[],
    record: T,
): T[] =>
    records.some(({ id }) => id === record.id)
        ? records.map((other) => (other.id === record.id ? record : other))
        : [...records, record];

export const removeById = <T extends { id: string }>(
    records: T[],
    id: string,
): T[] => records.filter((record) => record.id !== id);
