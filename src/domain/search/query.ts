import { STOP_CODE } from "../network";
import { foldText, tidyText } from "../text";
import { wordsOf } from "./words";

/** More than the longest name, road and code together. */
export const MAX_QUERY_LENGTH = 80;

/** Accents, soft hyphens and the direction marks that pasted text brings. */
const UNSPOKEN = /[\u0300-\u036F]|[\u00AD\u200C-\u200F\u202A-\u202E]/g;

/** Words that riders put round what they seek: "bus no. 14", "stop 09048", "bedok bus interchange". */
const FILLERS = new Set(["bus", "service", "svc", "stop", "no", "number", "the", "at", "near", "and", "of"]);

/** Typed text as plain lower-case letters, digits and punctuation, with single spaces. */
export function cleanQuery(typed: string): string {
  return tidyText(foldText(typed).normalize("NFKD").replace(UNSPOKEN, ""));
}

export function keywordsOf(query: string): string[] {
  const words = wordsOf(query);
  const keywords = words.filter((word) => !FILLERS.has(word));
  return keywords.length > 0 ? keywords : words;
}

/** The code that a query names: "09048" anywhere in it, or alone "9048" or, as some maps print it, "B09048". */
export function stopCodeIn(keywords: readonly string[]): string | undefined {
  const lone = /^b?(\d{4,5})$/.exec(keywords.join(""))?.[1];
  return lone?.padStart(5, "0") ?? keywords.find((word) => STOP_CODE.test(word));
}
