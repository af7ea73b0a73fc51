import { act, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { CITY_CENTRE, metresBetween } from "@/domain/geo";
import { FONTS } from "@/theme/metrics";
import { PLACES } from "../../../dev/controls/controls";
import { SAMPLE_STOPS } from "../../../dev/sample/landmarks";
import { sampleStop } from "../../../test/support/busData";
import { launchApp, settle, tap, type, wait } from "../../../test/support/launchApp";

const FIELD = "Search stops, roads or buses";
const rows = (name: RegExp) => screen.queryAllByRole("button", { name }).map((row) => row.props.accessibilityLabel);
const listedCodes = () => rows(/, stop \d+, /).map((label) => /stop (\d+)/.exec(label)[1]);

async function pauseTyping() {
  for (let step = 0; step < 12; step++) await wait(100);
}

async function nearestCodes({ busData }, point) {
  const stops = [...(await busData.getCatalogue()).stops];
  stops.sort((left, right) => metresBetween(point, left) - metresBetween(point, right));
  return stops.slice(0, 20).map(({ code }) => code);
}

test("acceptance 8: an empty field lists the 20 stops nearest the map's centre, with distances", async () => {
  const app = await launchApp({ link: "/map", position: PLACES.Orchard });
  await app.moveMap({ centre: PLACES.Woodlands });
  await tap("Search");
  expect(listedCodes()).toEqual(await nearestCodes(app, PLACES.Woodlands));
  expect(rows(/\d k?m away/)).toHaveLength(20);
});

test("before the map is ever opened, nearby stops follow the rider from Tampines to Jurong", async () => {
  const app = await launchApp({ position: PLACES.Tampines });
  await tap("Search");
  expect(listedCodes()).toEqual(await nearestCodes(app, PLACES.Tampines));
  await app.moveRider(PLACES["Jurong East"]);
  expect(listedCodes()).toEqual(await nearestCodes(app, PLACES["Jurong East"]));
  await app.moveRider(PLACES["Kuala Lumpur"]);
  expect(listedCodes()).toEqual(await nearestCodes(app, CITY_CENTRE));
});

test('acceptance 9: "orch" is in bold', async () => {
  await launchApp({ link: "/search" });
  await type(FIELD, "orch");
  expect(listedCodes()).toContain(SAMPLE_STOPS.orchard.code);
  for (const match of screen.getAllByText("Orch")) expect(match).toHaveStyle({ fontFamily: FONTS.bold });
  expect(screen.getByText("Orchard Stn")).toHaveStyle({ fontFamily: FONTS.regular });
});

test("stops that share a name both appear, with road and code", async () => {
  await launchApp({ link: "/search" });
  await type(FIELD, "Opp Blk 1");
  for (const landmark of [SAMPLE_STOPS.firstNamesake, SAMPLE_STOPS.secondNamesake]) {
    const { code, road } = await sampleStop(landmark);
    expect(screen.getByText(`${code} · ${road}`)).toBeVisible();
  }
});

test("finds a service in any case, offline and with location denied", async () => {
  await launchApp({ link: "/search", controls: { network: "offline" } });
  await type(FIELD, "14E");
  expect(rows(/^Service /)).toEqual([expect.stringMatching(/^Service 14e, .+ to Orchard Stn/)]);
});

test("draws the rest of the 50 once typing pauses", async () => {
  await launchApp({ link: "/search" });
  await type(FIELD, "blk");
  expect(listedCodes().length).toBeLessThan(25);
  await pauseTyping();
  expect(listedCodes()).toHaveLength(50);
});

test("a result opens its sheet over the map, and Back returns to the same list", async () => {
  const { map, moveMap } = await launchApp({ link: "/search" });
  await type(FIELD, "opp blk 1");
  await pauseTyping();
  const listed = listedCodes();
  const stop = await sampleStop(SAMPLE_STOPS.secondNamesake);

  for (let visit = 0; visit < 2; visit++) {
    await tap(new RegExp(`stop ${stop.code}`));
    expect(screen.getByRole("heading", { name: stop.name })).toBeVisible();
    expect(metresBetween(map.camera.centre, stop)).toBeLessThan(1);
    if (visit === 0) await moveMap({ centre: CITY_CENTRE });
    await tap("Back");
    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue("opp blk 1");
    expect(listedCodes()).toEqual(listed);
  }
});

test("Android's Back goes from a result's sheet straight to Search", async () => {
  const platform = jest.replaceProperty(Platform, "OS", "android");
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await launchApp({ link: "/search" });
  await type(FIELD, "orch");
  await tap(/^Orchard Stn,/);

  await act(async () => listen.mock.lastCall[1]());
  await settle();
  platform.restore();
  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue("orch");
});

test("says when nothing matches or the query is too long, and Clear brings back nearby stops", async () => {
  await launchApp({ link: "/search" });
  await type(FIELD, "100%");
  expect(screen.getByText(/^Nothing matches “100%”/)).toBeVisible();
  await type(FIELD, "orchard ".repeat(1000));
  expect(screen.getByText(/^Use up to 80 characters/)).toBeVisible();
  await tap("Clear");
  expect(listedCodes()).toHaveLength(20);
});
