import * as fc from "fast-check";
import { buildSubstringIndex } from "../substringIndex";

test("finds the same items as filtering with includes", () => {
  const unit = fc.constantFrom("a", "b", " ", "é");
  fc.assert(
    fc.property(fc.array(fc.string({ unit })), fc.string({ unit, maxLength: 3 }), (texts, substring) => {
      const findBySubstring = buildSubstringIndex(texts, (text) => text);
      expect(findBySubstring(substring)).toEqual(texts.filter((text) => text.includes(substring)));
    }),
    { seed: 1 },
  );
});
