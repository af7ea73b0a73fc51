import { screen } from "@testing-library/react-native";
import { SECOND } from "@/domain/time";
import { SAMPLE_STOPS } from "../../../dev/sample/landmarks";
import { sampleStop } from "../../../test/support/busData";
import { reply } from "../../../test/support/fakeLta";
import { launchApp, tap, wait } from "../../../test/support/launchApp";
import { aFavourite } from "../../../test/support/records";
import { SCHEDULED, wireBus, wireService } from "../../../test/support/wire";

const rows = () => screen.getAllByRole("button", { name: /^Service / });
const numbers = () => rows().map((row) => row.props.accessibilityLabel.match(/^Service (\w+)/)[1]);

async function openSheet(landmark, options = {}) {
  const favourites = [
    aFavourite({}, await sampleStop(landmark)),
    aFavourite({ label: "Home", stopCode: "04161", manualOrder: 1 }),
  ];
  const app = await launchApp({ favourites, ...options });
  await tap(/^Work/);
  return app;
}

const Services = [
  wireService("170", wireBus(9.5), wireBus(20.5, SCHEDULED)),
  wireService("950", wireBus(0.5)),
  wireService("SWA", wireBus(4.5)),
];
const respond = async () => reply({ Services });

test("lists every service by number, or by soonest", async () => {
  await openSheet(SAMPLE_STOPS.threeServices, { respond });
  expect(numbers()).toEqual(["160", "170", "950", "SWA"]);
  expect(rows()[0]).toHaveTextContent(/No estimate/);
  expect(rows()[1]).toHaveTextContent(/9\smin.*20\sminSched\./);
  await tap("Soonest", "switch");
  expect(numbers()).toEqual(["950", "SWA", "170", "160"]);
});

test("counts down between refreshes", async () => {
  const { lta } = await openSheet(SAMPLE_STOPS.threeServices, { respond });
  lta.respond = () => new Promise(() => {});
  await wait(31 * SECOND);
  expect(rows()[1]).toHaveAccessibleName(/: 8 minutes/);
});

test("polls its own stop and none of the cards that it covers", async () => {
  const { lta } = await openSheet(SAMPLE_STOPS.orchard);
  lta.requests.length = 0;
  await wait(30 * SECOND);
  expect(lta.stopsAsked()).toEqual(["09041", "09041"]);
});

test("gives first and last buses for each kind of day", async () => {
  await openSheet(SAMPLE_STOPS.threeServices);
  await tap("First & last", "switch");
  expect(rows()[0]).toHaveAccessibleName(/: Weekdays 0\d:\d\d to \d\d:\d\d; Saturdays .*; Sundays /);
});

test("crosses the road in one tap", async () => {
  await openSheet(SAMPLE_STOPS.orchard);
  expect(screen.getByRole("button", { name: "Service 14e: Ends here" })).toBeOnTheScreen();
  await tap(/^Opposite stop/);
  expect(screen.getByRole("heading", { name: SAMPLE_STOPS.oppositeOrchard.name })).toBeOnTheScreen();
});

test("offline, still lists the services", async () => {
  await openSheet(SAMPLE_STOPS.threeServices, {
    controls: { network: "offline" },
    respond: () => Promise.reject(new TypeError()),
  });
  expect(screen.getByText("Live timings unavailable")).toBeOnTheScreen();
  expect(numbers()).toEqual(["160", "170", "950"]);
  expect(rows()[0]).toHaveTextContent(/Offline/);
});

test("a press on the Glance tab closes the sheet", async () => {
  await launchApp({ favourites: [aFavourite()] });
  await tap(/^Work/);
  expect(screen.getByRole("button", { name: "Favourite" })).toBeOnTheScreen();
  await tap("Glance");
  expect(screen.queryByRole("button", { name: "Favourite" })).toBeNull();
});
