/** Drops stray spaces and the invisible characters that pasted text brings. */
export function tidyText(text: string): string {
  return text
    .replace(/[\u200B\u2060]/g, "")
    .replace(/\s+/g, " ")
    .trim();
}

/** Evens out case and a phone keyboard's curly quotes and long dashes. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[‘’‛′`´]/g, "'")
    .replace(/[“”„″]/g, '"')
    .replace(/[‐-―−]/g, "-");
}

/** "1 stop", "2 stops". */
export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

type Part = string | false | null | undefined;

/** Joins the parts that are present. */
export function joinParts(parts: readonly Part[], separator = " · "): string {
  return parts.filter(Boolean).join(separator);
}
