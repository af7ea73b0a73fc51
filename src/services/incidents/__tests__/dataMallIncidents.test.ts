import * as fc from "fast-check";
import { isWithin, SERVICE_AREA } from "@/domain/geo";
import { reply } from "../../../../test/support/fakeLta";
import { createDataMall } from "../../datamall/dataMall";
import { createIncidentSource } from "../dataMallIncidents";

const aRow = (fields = {}) => ({
  Type: "Accident",
  Latitude: 1.3,
  Longitude: 103.8,
  Message: "(16/9)07:51 Accident on Quay Way.",
  ...fields,
});
const manyRows = (length: number) => Array.from({ length }, (_, index) => aRow({ Latitude: 1.3 + index / 10_000 }));

function ask(respond: (skip: number) => ReturnType<typeof reply>) {
  const fetch = async (address: string) => {
    const { pathname, searchParams } = new URL(address);
    return pathname === "/TrafficIncidents" ? respond(Number(searchParams.get("$skip"))) : reply("", 404);
  };
  return createIncidentSource(createDataMall({ baseUrl: "http://lta.test", accountKey: "key", fetch })).getIncidents();
}

const read = (rows: unknown[], pageSize = 500) => ask((skip) => reply({ value: rows.slice(skip, skip + pageSize) }));

test("maps LTA's 13 types, and unknown ones, onto four", async () => {
  const others =
    "Weather,Obstacle,Road Block,Heavy Traffic,Miscellaneous,Diversion,Unattended Vehicle,Fire,Plant Failure,Reverse Flow,Meteor";
  const types = ["Accident", "Roadwork", "Vehicle breakdown", ...others.split(",")];
  const incidents = await read(types.map((Type) => aRow({ Type })));
  expect(incidents.map(({ type }) => type)).toEqual(["accident", "roadworks", "breakdown", ...Array(11).fill("other")]);
});

test.each([
  [0, 500],
  [500, 500],
  [501, 500],
  [120, 50],
])("loads all of %i rows served %i a page", async (count, pageSize) => {
  expect(await read(manyRows(count), pageSize)).toHaveLength(count);
});

test.each([
  ["every page repeats the first", () => reply({ value: manyRows(2) }), "badAnswer"],
  ["the answer is not a list", () => reply({ fault: {} }), "badAnswer"],
  ["a later page hits the quota", (skip) => (skip ? reply("quota", 500) : reply({ value: manyRows(2) })), "quota"],
])("fails if %s", (_, respond, reason) => expect(ask(respond)).rejects.toMatchObject({ reason }));

test("keeps an id through reordering and rewording, and lists a repeated row once", async () => {
  const [first, second] = manyRows(2);
  const before = await read([first, second]);
  const after = await read([second, { ...first, Message: `${first.Message} Avoid lane 1.` }, second]);
  expect(after.map(({ id }) => id)).toEqual([before[1].id, before[0].id]);
});

test.each(["null", null, " "])("puts words to the message %j", async (Message) => {
  expect(await read([aRow({ Message })])).toMatchObject([
    { message: "Accident reported here, with no details yet.", startTime: null },
  ]);
});

test("no odd row spoils the others, or lands off the map", async () => {
  const oddField = fc.tuple(fc.constantFrom(...Object.keys(aRow())), fc.jsonValue());
  const oddRow = fc.oneof(
    fc.jsonValue(),
    oddField.map(([name, value]) => aRow({ [name]: value })),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(oddRow), async (rows) => {
      const incidents = await read([aRow({ Latitude: 1.4 }), ...rows]);
      expect(incidents[0]).toMatchObject({ lat: 1.4, message: "Accident on Quay Way." });
      expect(incidents.every((incident) => isWithin(incident, SERVICE_AREA) && incident.message !== "")).toBe(true);
    }),
    { seed: 1 },
  );
});
