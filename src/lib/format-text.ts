const numberFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 2 });

/** Formats 5000 as "5,000". */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats a count with its noun: "1 door", "3 doors", "2 people". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Appends `count` to `label` unless it is zero or unknown: "Open 2". */
export function formatLabelWithCount(label: string, count?: number): string {
  return count ? `${label} ${formatNumber(count)}` : label;
}

/** Joins the non-empty `parts` with a middle dot: "In · Main entrance". */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Makes the spaces of `text` non-breaking, so that "13 Jan" wraps as one word. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** Returns the first letter, with its combining marks, of the first and last words of `name`. */
export function getInitials(name: string): string {
  const [first = '', ...rest] = name
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]\p{M}*/u) ?? []);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}
