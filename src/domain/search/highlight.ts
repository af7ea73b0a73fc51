import { foldText } from "../text";
import { bestOccurrence } from "./ranks";
import { originsOfWordLine, wordLine, wordsOf } from "./words";

/** A stretch of a result's text. Joined, the segments are that text exactly. */
export interface Segment {
  text: string;
  isMatch: boolean;
}

type Span = [start: number, end: number];

export function highlightLiteral(text: string, query: string): Segment[] {
  const at = bestOccurrence(foldText(text), query);
  return segmentsOf(text, at < 0 ? [] : [[at, at + query.length]]);
}

/** Takes pieces of a word line, as a `Term` holds. */
export function highlightPieces(text: string, pieces: readonly string[]): Segment[] {
  const folded = foldText(text);
  const line = wordLine(wordsOf(folded));
  const held = pieces.filter((piece) => line.includes(piece));
  const origins = held.length > 0 ? originsOfWordLine(folded) : [];
  const spans = held.map((piece): Span => {
    const at = line.indexOf(piece);
    return [origins[at + 1] ?? 0, (origins[at + piece.trim().length] ?? 0) + 1];
  });
  return segmentsOf(text, spans);
}

function segmentsOf(text: string, spans: Span[]): Segment[] {
  const segments: Segment[] = [];
  let reached = 0;
  const runTo = (end: number, isMatch: boolean): void => {
    if (end <= reached) return;
    segments.push({ text: text.slice(reached, end), isMatch });
    reached = end;
  };
  for (const [start, end] of spans.sort((left, right) => left[0] - right[0])) {
    runTo(start, false);
    runTo(end, true);
  }
  runTo(text.length, false);
  return segments;
}
