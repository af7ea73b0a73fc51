import { EQUIVALENTS } from "./abbreviations";

/** One thing that a rider asked for, as pieces of a word line. Any one piece will do. */
export interface Term {
  /** The word itself and its other spellings. */
  whole: string[];
  /** Those, and whatever it may be the start of. */
  begun: string[];
}

const LONGEST_PHRASE = 3;

/** A term for each word, or for each run of words with one abbreviation, such as "ang mo kio". */
export function termsFor(words: readonly string[]): Term[] {
  for (let length = Math.min(LONGEST_PHRASE, words.length); length > 0; length--) {
    const phrase = words.slice(0, length).join(" ");
    const spellings = equivalentsWhere((spelling) => spelling === phrase);
    if (length === 1 || spellings.length > 0) return [termFor(phrase, spellings), ...termsFor(words.slice(length))];
  }
  return [];
}

// These two run for hundreds of stops on every key, and an interpreter pays dearly for callbacks.

export function holdsEvery(line: string, terms: readonly Term[], how: keyof Term): boolean {
  for (let index = 0; index < terms.length; index++) if (!holdsAny(line, terms[index]?.[how] ?? [])) return false;
  return true;
}

export function holdsAny(line: string, pieces: readonly string[]): boolean {
  for (let index = 0; index < pieces.length; index++) if (line.includes(pieces[index] ?? "")) return true;
  return false;
}

function termFor(phrase: string, spellings: readonly string[]): Term {
  const completions = equivalentsWhere((spelling) => spelling.startsWith(phrase));
  const asWhole = (spelling: string): string => ` ${spelling} `;
  return {
    whole: (spellings.length > 0 ? spellings : [phrase]).map(asWhole),
    begun: [` ${phrase}`, ...completions.filter((spelling) => !spelling.startsWith(phrase)).map(asWhole)],
  };
}

function equivalentsWhere(isWanted: (spelling: string) => boolean): string[] {
  return EQUIVALENTS.filter((spellings) => spellings.some(isWanted)).flat();
}
