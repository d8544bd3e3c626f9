/** Sending only these leaves a teammate's edits of the other fields alone. */
export function changedFields(record, values) {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== record[name]),
  );
}
