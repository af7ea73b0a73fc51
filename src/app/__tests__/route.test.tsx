import { act, screen, within } from "@testing-library/react-native";
import { Linking } from "react-native";
import { metresBetween } from "@/domain/geo";
import { SECOND } from "@/domain/time";
import { serving } from "@/services/dataset/__tests__/serving";
import { createMemoryBusData } from "../../../dev/database/memoryBusData";
import { SAMPLE_SERVICES, SAMPLE_STOPS, THREE_SERVICES, UNKNOWN_SERVICE_NO } from "../../../dev/sample/landmarks";
import { openBusData, readUpdateZip, sampleStop } from "../../../test/support/busData";
import { launchApp, settle, tap, wait } from "../../../test/support/launchApp";
import { tracksOf } from "../../../test/support/routeCoverage";
import { packDatabase } from "../../../tools/dataset/packDataset";

const { orchard, oppositeOrchard, threeServices, tampinesInterchange, calledTwice, alightingOnly } = SAMPLE_STOPS;
const FOCUS = /, \d{5}, Stop \d+ of \d+$/;

const open = (serviceNo: string, stop?: { code: string }, options = {}) =>
  launchApp({ link: `/service/${serviceNo}${stop ? `?stop=${stop.code}` : ""}`, ...options });
const focusStop = () => screen.getByLabelText(FOCUS);
const timings = () => screen.getByLabelText(/^Service \w+( to .+)?: /);
const expectService = (serviceNo: string) => expect(screen.getByLabelText(`Service ${serviceNo}`)).toBeOnTheScreen();

async function followLinkTo(serviceNo: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  act(() => listener({ url: `tiba://service/${serviceNo}` }));
  await settle();
}

test("stepping along a route that calls at its interchange three times never jumps between the calls", async () => {
  const { busData } = await open(SAMPLE_SERVICES.figureOfEight, tampinesInterchange);
  const [{ calls }] = await tracksOf(busData, SAMPLE_SERVICES.figureOfEight);
  expect(screen.getByText(/^Loop via /)).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).toBeNull();
  expect(screen.getByLabelText("Previous stop")).toBeDisabled();

  for (const { stop, sequence } of calls.slice(1)) {
    await tap("Next stop");
    expect(focusStop()).toHaveAccessibleName(`${stop.name}, ${stop.code}, Stop ${sequence} of ${calls.length}`);
  }
  expect(screen.getByLabelText("Next stop")).toBeDisabled();
  expect(timings()).toHaveAccessibleName(/Ends here/);
});

test("a stop that a loop calls at twice shows only the buses of the visit in focus", async () => {
  await open(SAMPLE_SERVICES.twoVisitLoop, calledTwice);
  expect(timings()).toHaveAccessibleName(/^(?!.*2nd).*1st visit/);
  await tap(/^All \d+ stops$/);
  await tap(new RegExp(`^${calledTwice.name}, .* from the start$`));
  expect(timings()).toHaveAccessibleName(/^(?!.*1st).*2nd visit/);
});

test("the direction switch lands on the nearest stop of the other direction", async () => {
  await open(SAMPLE_SERVICES.trunk, orchard);
  const other = screen.getByRole("radio", { checked: false });
  expect(other).toHaveAccessibleName(/^To (Bedok|Clementi) Int$/);
  await tap(other.props.accessibilityLabel, "radio");
  expect(focusStop()).toHaveAccessibleName(new RegExp(oppositeOrchard.code));
});

test("cycling returns to the original stop, with the timings already held", async () => {
  const { lta, busData } = await open(SAMPLE_SERVICES.trunk, orchard);
  const { serviceNos } = (await busData.getCatalogue()).stopsByCode.get(orchard.code);
  await tap("Next stop");
  await tap("Previous service");
  expectService(serviceNos.at(serviceNos.indexOf(SAMPLE_SERVICES.trunk) - 1));
  expect(focusStop()).toHaveAccessibleName(new RegExp(orchard.code));
  expect(timings()).toHaveAccessibleName(/minute/);
  await wait(5 * SECOND);
  expect(lta.stopsAsked().filter((code) => code === orchard.code)).toHaveLength(1);
});

test("a service tapped in the focus stop's sheet takes the route's place, and one Back leaves", async () => {
  await open(THREE_SERVICES[0], threeServices);
  await tap(FOCUS);
  await tap(new RegExp(`^Service ${THREE_SERVICES[2]}`));
  expectService(THREE_SERVICES[2]);
  expect(screen.queryByLabelText("Favourite")).toBeNull();
  await tap("Back");
  await wait(SECOND);
  expect(screen.getByText("No favourites yet")).toBeVisible();
});

test("a stop with one service has nothing to cycle through", async () => {
  const { stops } = await (await openBusData()).getCatalogue();
  const stop = stops.find(({ serviceNos }) => serviceNos.length === 1);
  await open(stop.serviceNos[0], stop);
  expectService(stop.serviceNos[0]);
  expect(screen.queryByLabelText("Next service")).toBeNull();
});

test("the final stop says that the route ends, and how far off the next bus is", async () => {
  await open((await sampleStop(alightingOnly)).serviceNos[0], alightingOnly);
  expect(screen.getByText("Ends here")).toBeOnTheScreen();
  expect(screen.getAllByText(/^\d+ stops? away$/)).not.toEqual([]);
});

test("with no stop it opens nearest the rider, and stays there as they move", async () => {
  const { moveRider } = await launchApp({ position: await sampleStop(oppositeOrchard) });
  await followLinkTo(SAMPLE_SERVICES.trunk);
  await moveRider(await sampleStop(SAMPLE_STOPS.cityHall));
  expect(focusStop()).toHaveAccessibleName(new RegExp(oppositeOrchard.code));
});

test("with no stop and no location it opens at the first stop, whatever the number's case", async () => {
  await open(SAMPLE_SERVICES.express.toUpperCase());
  expectService(SAMPLE_SERVICES.express);
  expect(focusStop()).toHaveAccessibleName(/Stop 1 of/);
});

test("asked for a stop that it does not call at, it says so and opens at the nearest that it does", async () => {
  const { busData } = await open(SAMPLE_SERVICES.figureOfEight, orchard);
  const [{ calls }] = await tracksOf(busData, SAMPLE_SERVICES.figureOfEight);
  const asked = await sampleStop(orchard);
  const [nearest] = calls.map(({ stop }) => stop).sort((a, b) => metresBetween(a, asked) - metresBetween(b, asked));
  expect(screen.getByText("Service 291 doesn’t call at Orchard Stn")).toBeOnTheScreen();
  expect(focusStop()).toHaveAccessibleName(new RegExp(nearest.code));
});

test("pulled up, it lists every stop with buses between them, and the timetable", async () => {
  const { busData } = await open(SAMPLE_SERVICES.trunk);
  const [{ calls }] = await tracksOf(busData, SAMPLE_SERVICES.trunk);
  await tap(/^All \d+ stops$/);
  await wait(10 * SECOND);
  const ladder = within(screen.getByLabelText("All stops"));
  expect(ladder.getAllByLabelText(/km from the start/)).toHaveLength(calls.length);
  expect(ladder.getAllByLabelText(/^Bus /).length).toBeGreaterThan(3);
  await tap(/^Timetable: .+ · Every .+ min\. First bus \d\d:\d\d · Last bus \d\d:\d\d$/);
  expect(screen.getByText("First and last bus at Bedok Int")).toBeOnTheScreen();
});

test("an unknown service leads on to Search", async () => {
  await open(UNKNOWN_SERVICE_NO);
  expect(screen.getByText("Service not found")).toBeOnTheScreen();
  await tap("Search stops and buses");
  await wait(SECOND);
  expect(screen.getByRole("button", { name: "Search" })).toBeSelected();
});

test("a service that an update withdraws while it is open is then not found", async () => {
  let finishDownload;
  const source = serving(await readUpdateZip());
  const downloaded = new Promise((resolve) => (finishDownload = resolve));
  const dataset = { fetchLatest: (control) => downloaded.then(() => source.fetchLatest(control)) };
  await launchApp({ link: "/settings", services: { dataset } });
  await tap("Update bus data");
  await followLinkTo(SAMPLE_SERVICES.withdrawn);
  expectService(SAMPLE_SERVICES.withdrawn);

  finishDownload();
  expect(await screen.findByText("Service not found", {}, { timeout: 60 * SECOND })).toBeOnTheScreen();
});

test("with no bus data it offers the update", async () => {
  jest.useRealTimers();
  const busData = createMemoryBusData(await packDatabase(), null);
  await busData.getVersions();
  await open(SAMPLE_SERVICES.trunk, orchard, { services: { busData } });
  expect(screen.getByRole("button", { name: "Update bus data" })).toBeOnTheScreen();
});
