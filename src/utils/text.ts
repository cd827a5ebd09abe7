export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const letters = name
    .split(/\s+/)
    .map((word) => /^[\p{L}\p{N}]/u.exec(word)?.[0])
    .filter(Boolean);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the lines that are present. An empty string is kept as a blank line. */
export function joinLines(...lines: (string | null | undefined | false)[]): string {
  return lines.filter((line) => typeof line === 'string').join('\n');
}

export function formatLabelledLine(label: string, value: string): string {
  return `${label}: ${value}`;
}
