/** The entries of `fields` that differ from `initialFields`, as the body of a PATCH. */
export function pickChangedFields<Fields extends Record<string, unknown>>(
  initialFields: Fields,
  fields: Fields,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== initialFields[name]),
  ) as Partial<Fields>;
}
