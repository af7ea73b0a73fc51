import { screen } from "@testing-library/react-native";
import { createMemoryBusData } from "../../../dev/database/memoryBusData";
import { SAMPLE_SERVICES, SAMPLE_STOPS } from "../../../dev/sample/landmarks";
import { openBusData, sampleStop } from "../../../test/support/busData";
import { launchApp, settle, tap, wait } from "../../../test/support/launchApp";
import { aFavourite } from "../../../test/support/records";
import { packDatabase } from "../../../tools/dataset/packDataset";

async function update() {
  await tap("Update bus data");
  while (screen.queryByRole("progressbar", { name: "Updating bus data" })) await wait(10);
  await settle();
}

test("an update says what changed, flags what favourites lost, and is not repeated", async () => {
  const [removed, withdrawn] = await Promise.all([
    sampleStop(SAMPLE_STOPS.removed),
    openBusData().then((busData) => busData.getService(SAMPLE_SERVICES.withdrawn)),
  ]);
  const stops = await Promise.all(withdrawn.routes[0].calls.slice(1).map((call) => sampleStop(call.stop)));
  const shared = stops.find((stop) => stop.serviceNos.length > 1);
  const kept = shared.serviceNos.find((serviceNo) => serviceNo !== withdrawn.serviceNo);
  const favourites = [
    aFavourite({ label: "Old" }, removed),
    aFavourite({ serviceNos: [withdrawn.serviceNo, kept], manualOrder: 1 }, shared),
  ];
  const { storage } = await launchApp({ favourites });

  await tap("Settings", "tab");
  await update();
  expect(screen.getByText("7 Sep 2026")).toBeOnTheScreen();
  expect(screen.getByText("2 Mar 2026")).toBeOnTheScreen();
  expect(screen.getByText(`${SAMPLE_SERVICES.introduced}, ${SAMPLE_SERVICES.alsoIntroduced}`)).toBeOnTheScreen();
  await update();
  expect(screen.getByText("Bus data is already up to date")).toBeOnTheScreen();

  await tap("Glance", "tab");
  expect(
    screen.getByRole("button", { name: `Old, ${removed.name}, stop ${removed.code}. Stop removed` }),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Work/ })).toHaveAccessibleName(
    new RegExp(`Service ${kept} to .*Service 700 no longer stops here`),
  );

  // The older data has the stop, as a later dataset might again.
  screen.unmount();
  await launchApp({ services: { storage } });
  expect(screen.getByRole("button", { name: /^Old/ })).toHaveAccessibleName(/Service 14 to /);
});

test("a favourite whose stop is gone can be deleted", async () => {
  const favourites = [aFavourite({}, await sampleStop(SAMPLE_STOPS.removed))];
  await launchApp({ favourites, services: { busData: await openBusData(null, "update") } });
  await tap(/Stop removed$/);
  await tap("Delete favourite");
  expect(screen.getByText("No favourites yet")).toBeOnTheScreen();
});

test("cancelling stops the download and changes nothing", async () => {
  const download = jest.fn((_, { signal }) => new Promise((_, reject) => signal.addEventListener("abort", reject)));
  await launchApp({ link: "/settings", download });
  await tap("Update bus data");
  expect(screen.getByText("Downloading…")).toBeOnTheScreen();
  await tap("Cancel");
  expect(download.mock.calls[0][1].signal.aborted).toBe(true);
  expect(screen.getAllByText("2 Mar 2026")).toHaveLength(2);
  expect(screen.queryByText("Couldn’t update")).toBeNull();
});

test("a build with no bus data says so, and gets some", async () => {
  const busData = createMemoryBusData(await packDatabase(), null);
  await busData.getVersions();
  await launchApp({ services: { busData } });
  expect(screen.getByText("No bus data yet")).toBeOnTheScreen();
  await update();
  expect(screen.getByText("No favourites yet")).toBeOnTheScreen();
});

test("a screen that fails offers another try and a way back", async () => {
  const report = jest.spyOn(console, "error").mockImplementation(() => {});
  const working = await openBusData();
  const busData = { ...working, getCatalogue: () => Promise.reject(new Error("disk I/O error")) };
  await launchApp({ favourites: [aFavourite()], services: { busData } });
  await tap(/^Work/);
  await tap("Favourite");
  expect(screen.getByRole("button", { name: "Go back" })).toBeOnTheScreen();

  busData.getCatalogue = working.getCatalogue;
  await tap("Try again");
  expect(screen.getByLabelText("Label")).toBeOnTheScreen();
  report.mockRestore();
});
