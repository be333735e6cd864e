/** The fields of `edited` that differ from `original`. An edit sends only these, so that it keeps another member's change to the rest. */
export function selectChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([field, value]) => value !== original[field as keyof Fields],
    ),
  ) as Partial<Fields>;
}
