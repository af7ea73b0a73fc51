import type { SearchIndex, StopEntry } from "./searchIndex";
import { entriesHolding, termsFor } from "./terms";

/** A shorter word is one slip from too many others, and a number that is one off is another number. */
const CORRECTABLE = /^[a-z]{4,}$/;
const MOST_WORDS_RUN_TOGETHER = 3;
const MOST_RESPELLINGS_TRIED = 8;

/** The words with one slip put right so that some stop holds them all, if there is such a slip. */
export function correctTypo({ stops, vocabulary }: SearchIndex, words: readonly string[]): string[] | null {
  const findsAny = (entries: readonly StopEntry[], tried: readonly string[]): boolean =>
    entriesHolding(entries, termsFor(tried)).length > 0;

  const suspects = words.map((word, at) => ({ word, at, isKnown: vocabulary.has(word) }));
  suspects.sort((left, right) => Number(left.isKnown) - Number(right.isKnown));
  for (const { word, at } of suspects) {
    const before = words.slice(0, at);
    const after = words.slice(at + 1);

    const joined = word + (after[0] ?? "");
    const withoutSpace = [...before, joined, ...after.slice(1)];
    if (joined !== word && vocabulary.has(joined) && findsAny(stops, withoutSpace)) return withoutSpace;

    const pool = CORRECTABLE.test(word) ? entriesHolding(stops, termsFor([...before, ...after])) : [];
    const meant = pool.length > 0 && respellings(word, vocabulary).find((tried) => findsAny(pool, tried));
    if (meant) return [...before, ...meant, ...after];
  }
  return null;
}

/** Likeliest first: a whole word, words that have lost their spaces, then a word still being typed. */
function respellings(typed: string, vocabulary: SearchIndex["vocabulary"]): string[][] {
  const opening = typed.slice(0, 2);
  const near = [...vocabulary.keys()]
    // No slip changes both opening letters, and this is far quicker to see than a slip is.
    .filter((word) => opening.includes(word.charAt(0)) || opening.includes(word.charAt(1)))
    .filter((word) => isOneSlipFrom(typed, word, beginsWith))
    .sort((left, right) => (vocabulary.get(right) ?? 0) - (vocabulary.get(left) ?? 0));
  const whole = near.filter((word) => isOneSlipFrom(typed, word, Object.is));
  return [
    ...whole.map((word) => [word]),
    ...partings(typed, vocabulary, MOST_WORDS_RUN_TOGETHER),
    ...near.filter((word) => !whole.includes(word)).map((word) => [word]),
  ].slice(0, MOST_RESPELLINGS_TRIED);
}

/** Each way to cut letters into at most `count` known words. */
function partings(letters: string, vocabulary: SearchIndex["vocabulary"], count: number): string[][] {
  if (letters === "") return [[]];
  if (count === 0) return [];
  return [...letters]
    .map((_, dropped) => letters.slice(0, letters.length - dropped))
    .filter((first) => first.length > 1 && vocabulary.has(first))
    .flatMap((first) => partings(letters.slice(first.length), vocabulary, count - 1).map((rest) => [first, ...rest]));
}

/** A letter wrong, missed or added, or two swapped. `agrees` compares what follows the slip. */
function isOneSlipFrom(typed: string, word: string, agrees: (rest: string, typedRest: string) => boolean): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  const rest = word.slice(at + 1);
  const typedRest = typed.slice(at + 1);
  return (
    agrees(rest, typedRest) ||
    agrees(rest, typed.slice(at)) ||
    agrees(word.slice(at), typedRest) ||
    (word[at] === typed[at + 1] && word[at + 1] === typed[at] && agrees(rest.slice(1), typedRest.slice(1)))
  );
}

function beginsWith(text: string, beginning: string): boolean {
  return text.startsWith(beginning);
}
