import type { StopEntry } from "./searchIndex";
import { holdsEvery, type Term } from "./terms";

/** How a stop holds the query just as it was typed, best first. */
export const LITERAL_RANKS = [
  "code",
  "wholeName",
  "nameOpeningWords",
  "nameStart",
  "nameWords",
  "nameWordStart",
  "roadWords",
  "roadWordStart",
  "codeStart",
  "insideName",
  "insideRoad",
  "insideCode",
] as const;

/** How a stop holds every term of the query, best first. */
export const WORD_RANKS = ["wholeName", "nameOpeningWords", "nameWords", "words", "begunInName", "begun"] as const;

const NOWHERE = 0;
const INSIDE_WORD = 1;
const WORD_START = 2;
const WHOLE_WORDS = 3;

/** For an entry that has the code, or whose text holds the query. */
export function literalRank(entry: StopEntry, query: string, code: string | undefined): (typeof LITERAL_RANKS)[number] {
  const { name, road, stop } = entry;
  if (stop.code === code) return "code";
  if (name === query) return "wholeName";
  if (name.startsWith(query)) return isInWord(name.charAt(query.length)) ? "nameStart" : "nameOpeningWords";

  const nameFit = fitAt(name, query, bestOccurrence(name, query));
  if (nameFit === WHOLE_WORDS) return "nameWords";
  if (nameFit === WORD_START) return "nameWordStart";

  const roadFit = fitAt(road, query, bestOccurrence(road, query));
  if (roadFit === WHOLE_WORDS) return "roadWords";
  if (roadFit === WORD_START) return "roadWordStart";
  if (stop.code.startsWith(query)) return "codeStart";
  if (nameFit === INSIDE_WORD) return "insideName";
  return roadFit === INSIDE_WORD ? "insideRoad" : "insideCode";
}

/** For an entry that holds the beginning of every term. */
export function wordRank(entry: StopEntry, terms: readonly Term[]): (typeof WORD_RANKS)[number] {
  const { nameWords, nameWordCount, words } = entry;
  if (!holdsEvery(nameWords, terms, "whole")) {
    if (holdsEvery(words, terms, "whole")) return "words";
    return holdsEvery(nameWords, terms, "begun") ? "begunInName" : "begun";
  }
  if (nameWordCount <= terms.length) return "wholeName";
  return terms.some(({ whole }) => whole.some((piece) => nameWords.startsWith(piece)))
    ? "nameOpeningWords"
    : "nameWords";
}

/** Where the query best fits the text's words, or -1 if it is not there. */
export function bestOccurrence(text: string, query: string): number {
  let best = -1;
  let bestFit = NOWHERE;
  for (let at = text.indexOf(query); at >= 0; at = text.indexOf(query, at + 1)) {
    const fit = fitAt(text, query, at);
    if (fit <= bestFit) continue;
    best = at;
    bestFit = fit;
  }
  return best;
}

function fitAt(text: string, query: string, at: number): number {
  if (at < 0) return NOWHERE;
  if (isInWord(text.charAt(at - 1))) return INSIDE_WORD;
  return isInWord(text.charAt(at + query.length)) ? WORD_START : WHOLE_WORDS;
}

function isInWord(character: string): boolean {
  return (character >= "a" && character <= "z") || (character >= "0" && character <= "9") || character === "'";
}
