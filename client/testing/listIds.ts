export function listIds(rows) {
  return rows.map(({ id }) => id);
}
