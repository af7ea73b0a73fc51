import { readdirSync } from "node:fs";
import path from "node:path";
import { buildBoard } from "@/domain/arrivals/board";
import { rowContent } from "@/domain/arrivals/rowContent";
import { isStopRemoved } from "@/domain/favourites/cardContent";
import { draftFields } from "@/domain/favourites/draft";
import { getFavouriteArrivals } from "@/domain/favourites/firstBuses";
import { parseArrivals } from "@/services/arrivals/parseArrivals";
import { openBusData } from "../support/busData";
import { aFavourite, singapore } from "../support/records";
import { wireBus, wireService } from "../support/wire";
import { describeWithRecordings, readRecording, realSource, recordingsFolder } from "./realData";

const recorded = (name: string) => JSON.parse(readRecording(`${name}.json`));
const parse = (answer) => parseArrivals(answer, answer.BusStopCode, 0);

describeWithRecordings("LTA's real answers", () => {
  let busData, catalogue;

  beforeAll(async () => {
    busData = await openBusData(realSource);
    catalogue = await busData.getCatalogue();
  });

  const boardOf = async (answer) => buildBoard(await busData.getCallsAt(answer.BusStopCode), parse(answer));

  async function spokenRows(answer, serviceNo: string, time: string) {
    const display = { showBusType: false, showCrowd: false, timeFormat: "relative" };
    const context = { now: singapore(time), display, nameOf: (code) => catalogue.stopsByCode.get(code)?.name };
    const rows = (await boardOf(answer)).filter((row) => row.serviceNo === serviceNo);
    return rows.map((row) => rowContent(row, { status: "live", answer: null }, context).spokenLabel);
  }

  test("every bus of every recording reaches a row of its stop", async () => {
    const sweep = readRecording("arrival-v2/all-stops_2023-08-06.jsonl.gz").trim().split("\n");
    const singles = ["arrival-v2", "arrival-v3"].flatMap((folder) =>
      readdirSync(path.join(recordingsFolder, folder))
        .filter((file) => file.endsWith(".json"))
        .map((file) => readRecording(`${folder}/${file}`)),
    );
    expect(sweep).toHaveLength(5083);

    for (const text of [...sweep, ...singles]) {
      const shown = (await boardOf(JSON.parse(text))).flatMap((row) => row.arrivals);
      expect(shown).toHaveLength(text.match(/"EstimatedArrival":\s*"\d/g)?.length ?? 0);
    }
  });

  test("136 has a row each way at 66271, and a favourite keeps to one", async () => {
    const answer = recorded("arrival-v2/66271_2023-08-06");
    expect((await spokenRows(answer, "136", "2023-08-06T20:00:00")).sort()).toEqual([
      "Service 136 to Ang Mo Kio Int: 9 minutes; then 27 minutes",
      expect.stringMatching(/^Service 136 to Punggol.* Int: 14 minutes.*; then 33 minutes/),
    ]);

    const rows = await boardOf(answer);
    const rowKeys = rows
      .filter((row) => row.serviceNo === "136" && row.destinationCode === "65009")
      .map((row) => row.key);
    const favourite = aFavourite(draftFields({ label: "Home", rowKeys }, rows));
    expect(getFavouriteArrivals(favourite, parse(answer)).map((bus) => bus.destinationCode)).toEqual([
      "65009",
      "65009",
    ]);
  });

  test.each([
    [
      "arrival-v2/66271_2023-08-06",
      "315",
      "2023-08-06T20:00:00",
      /3 minutes, 2nd visit; then 3 minutes, 1st visit; then 10/,
    ],
    [
      "arrival-v2/02049_2023-08-06",
      "106",
      "2023-08-06T20:00:00",
      /Shenton Way Ter: 10 minutes, ends at [^;]+; then 20 minutes$/,
    ],
    ["arrival-v3/84039_2026-09-17", "137", "2026-09-17T23:55:13", /: 8 minutes/],
    ["arrival-v3/84039_2026-09-17", "35M", "2026-09-17T23:55:13", /: arriving/],
    ["arrival-v3/83139_2026-06-02", "15", "2026-06-02T00:00:00", /: \d+ minutes$/],
    [
      "arrival-v3/83139_2026-10-31",
      "150",
      "2026-10-31T00:00:00",
      /minutes; then \d+ minutes, scheduled; then \d+ minutes, scheduled$/,
    ],
  ])("in %s, %s at %s reads %s", async (name, serviceNo, time, label) => {
    expect(await spokenRows(recorded(name), serviceNo, time)).toEqual([expect.stringMatching(label)]);
  });

  test.each([
    ["20059", "97", "2026-09-16T20:49:00", /No estimate$/],
    ["20059", "197", "2026-09-16T20:49:00", /No estimate$/],
    ["20059", "154", "2026-09-19T00:30:00", /No estimate$/],
    ["83139", "15", "2026-09-16T03:00:00", /Not in operation, First bus 05:44$/],
    ["75009", "10", "2026-09-16T12:00:00", /to Kent Ridge Ter: No estimate$/],
    ["09048", "14e", "2026-09-16T09:00:00", /Not in operation, First bus 18:18$/],
  ])(
    "left out of the answer at %s, %s has one row at %s that reads %s",
    async (BusStopCode, serviceNo, time, label) => {
      expect(await spokenRows({ BusStopCode, Services: [] }, serviceNo, time)).toEqual([expect.stringMatching(label)]);
    },
  );

  test("services at 01012 are in natural order, with SWA last", async () => {
    const answer = recorded("arrival-v3/01012_2026-09-11");
    answer.Services.unshift(wireService("SWA", wireBus(3)));
    expect((await boardOf(answer)).map((row) => row.serviceNo).join()).toMatch(/^2,7,12,12e,32,.*,175,SWA$/);
  });

  test("44821 is removed by August's data", async () => {
    const august = await (await openBusData(realSource, "update")).getCatalogue();
    expect([isStopRemoved("44821", catalogue), isStopRemoved("44821", august)]).toEqual([false, true]);
  });
});
