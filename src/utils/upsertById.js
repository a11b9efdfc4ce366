/** Returns `rows` with `savedRow` replacing the row of the same id, or else appended. */
export const upsertById = (rows, savedRow) =>
  rows.some((row) => row.id === savedRow.id)
    ? rows.map((row) => (row.id === savedRow.id ? savedRow : row))
    : [...rows, savedRow];
