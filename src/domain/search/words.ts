/** Ends at a space or at the punctuation that parts names. "blk123" is two words, and "123a" and "t2" are one. */
const WORD = /[a-z]{2,}(?=\d)|[^\s.,/()"@&#!?。、-]+/g;

/** The words of folded text. Apostrophes are dropped, since riders seldom type the one in "S'goon". */
export function wordsOf(folded: string): string[] {
  return withoutApostrophes(folded).match(WORD) ?? [];
}

/** " opp blk 1 ": in such a line " blk" finds a word's start, and " blk " a whole word. */
export function wordLine(words: readonly string[]): string {
  return ` ${words.join(" ")} `;
}

/** For each character of a text's word line, where it stands in the text. */
export function originsOfWordLine(folded: string): number[] {
  const kept: number[] = [];
  for (let at = 0; at < folded.length; at++) if (folded[at] !== "'") kept.push(at);

  const origins: number[] = [];
  for (const { 0: word, index } of withoutApostrophes(folded).matchAll(WORD)) {
    origins.push(-1, ...kept.slice(index, index + word.length));
  }
  return origins;
}

function withoutApostrophes(folded: string): string {
  return folded.replaceAll("'", "");
}
