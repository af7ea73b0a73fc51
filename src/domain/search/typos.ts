import { entriesHolding, type SearchIndex } from "./searchIndex";
import { holdsEvery, termsFor } from "./terms";

/** A shorter word is one slip from too many others, and a number that is one off is another number. */
const CORRECTABLE = /^[a-z]{4,}$/;
const MOST_WORDS_RUN_TOGETHER = 3;
const MOST_SUSPECTS = 3;
const MOST_RESPELLINGS_TRIED = 8;

/** The words with one slip put right so that some stop holds them all, if there is such a slip. */
export function correctTypo(index: SearchIndex, words: readonly string[]): string[] | undefined {
  return withoutStraySpace(index, words) ?? withWordRespelt(index, words);
}

/** "vivo city". */
function withoutStraySpace(index: SearchIndex, words: readonly string[]): string[] | undefined {
  return words
    .flatMap((word, at) => {
      const joined = word + (words[at + 1] ?? "");
      return joined !== word && index.vocabulary.has(joined) && CORRECTABLE.test(joined)
        ? [[...words.slice(0, at), joined, ...words.slice(at + 2)]]
        : [];
    })
    .find((tried) => entriesHolding(index, termsFor(tried)).length > 0);
}

function withWordRespelt(index: SearchIndex, words: readonly string[]): string[] | undefined {
  const { vocabulary } = index;
  const suspects = words.map((word, at) => ({ word, at, isKnown: vocabulary.has(word) }));
  suspects.sort((left, right) => Number(left.isKnown) - Number(right.isKnown));

  for (const { word, at } of suspects.slice(0, MOST_SUSPECTS)) {
    const before = words.slice(0, at);
    const after = words.slice(at + 1);
    const pool = CORRECTABLE.test(word) ? entriesHolding(index, termsFor([...before, ...after])) : [];
    const isInPool = (respelling: string[]): boolean => {
      const terms = termsFor(respelling);
      return pool.some((entry) => holdsEvery(entry.words, terms, "begun"));
    };
    const meant = pool.length > 0 && respellings(word, vocabulary).find(isInPool);
    if (meant) return [...before, ...meant, ...after];
  }
  return undefined;
}

/** Likeliest first: a whole word, words that have lost their spaces, then a word still being typed. */
function respellings(typed: string, vocabulary: SearchIndex["vocabulary"]): string[][] {
  // A slip spares either the opening or the ending, which is far quicker to see than the slip is.
  const [opening, ending] = [typed.slice(0, 2), typed.slice(3)];
  const near = [...vocabulary.keys()]
    .filter((word) => word.startsWith(opening) || word.includes(ending, 2))
    .filter((word) => isOneSlipFrom(typed, word, beginsWith))
    .sort((left, right) => (vocabulary.get(right)?.length ?? 0) - (vocabulary.get(left)?.length ?? 0));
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
