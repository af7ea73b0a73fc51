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

/** Keeps a figure and its unit on one line. */
export function unbroken(text: string): string {
  return text.replaceAll(" ", "\u00A0");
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
