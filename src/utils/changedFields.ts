/** The entries of `fields` that differ from `initialFields`, as the body of a PATCH. */
export function pickChangedFields<Fields extends Record<string, unknown>>(
  initialFields: Fields,
  fields: Fields,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== initialFields[name]),
  ) as Partial<Fields>;
}

/** The body of a PUT, which replaces every field: the user's changes applied to `latestFields`. */
export function applyChangedFields<Fields extends Record<string, unknown>>(
  initialFields: Fields,
  fields: Fields,
  latestFields: Fields,
): Fields {
  return { ...latestFields, ...pickChangedFields(initialFields, fields) };
}
