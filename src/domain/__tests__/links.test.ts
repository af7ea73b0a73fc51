import * as fc from "fast-check";
import { linkPath, linkUrl, parseLink, parseLinkUrl } from "../links";

test.each([
  ["", { to: "glance" }],
  ["/?utm=1", { to: "glance" }],
  ["/Map/", { to: "map" }],
  ["search", { to: "search" }],
  ["/settings#top", { to: "settings" }],
  ["/stop/09048", { to: "stop", stopCode: "09048" }],
  ["/service/14e?stop=09048", { to: "service", serviceNo: "14e", stopCode: "09048" }],
  ["/service/SWA?stop=%", { to: "service", serviceNo: "SWA" }],
  ["/stop", { to: "nowhere" }],
  ["/stop/09048/more", { to: "nowhere" }],
  ["/stop/1&ServiceNo=2", { to: "nowhere" }],
  ["/constructor", { to: "nowhere" }],
])("%j leads to %j", (path, link) => {
  expect(parseLink(path)).toEqual(link);
});

test("a phone's link carries the app's scheme", () => {
  expect(linkUrl({ to: "stop", stopCode: "09048" })).toBe("tiba://stop/09048");
});

test("any text gives a link that survives being written and read again", () => {
  const piece = fc.oneof(
    fc.constantFrom("/", "/stop/", "/service/", "14e", "09048", "?stop=", "%", "#"),
    fc.string({ unit: "binary" }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 5 }), (pieces) => {
      const link = parseLink(pieces.join(""));
      expect(parseLink(linkPath(link))).toEqual(link);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ["", { to: "glance" }],
  ["tiba://", { to: "glance" }],
  ["tiba://stop/09048", { to: "stop", stopCode: "09048" }],
  ["http://localhost:8081/stop/09048", { to: "stop", stopCode: "09048" }],
])("parses the URL %j", (url, expectedLink) => {
  expect(parseLinkUrl(url)).toEqual(expectedLink);
});
