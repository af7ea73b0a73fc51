import { screen } from "@testing-library/react-native";
import { createMemoryBusData } from "../../../dev/database/memoryBusData";
import { SAMPLE_SERVICES, SAMPLE_STOPS } from "../../../dev/sample/landmarks";
import { openBusData, sampleStop } from "../../../test/support/busData";
import { launchApp, settle, tap, wait } from "../../../test/support/launchApp";
import { aFavourite } from "../../../test/support/records";
import { packDatabase } from "../../../tools/dataset/packDataset";

const getWorkCard = () => screen.getByRole("button", { name: /^Work/ });

async function runUpdate() {
  await tap("Update bus data");
  while (screen.queryByRole("progressbar", { name: "Updating bus data" })) await wait(10);
  await settle();
}

test("an update shows both dataset dates and the changes", async () => {
  await launchApp({ link: "/settings" });
  await runUpdate();
  expect(screen.getByText("7 Sep 2026")).toBeOnTheScreen();
  expect(screen.getByText("2 Mar 2026")).toBeOnTheScreen();
  expect(screen.getByText(`${SAMPLE_SERVICES.introduced}, ${SAMPLE_SERVICES.alsoIntroduced}`)).toBeOnTheScreen();
});

test("a second update reports that the data is up to date", async () => {
  await launchApp({ link: "/settings" });
  await runUpdate();
  await runUpdate();
  expect(screen.getByText("Bus data is already up to date")).toBeOnTheScreen();
});

test("a favourite is flagged while its stop is removed, and works again when the stop returns", async () => {
  const removedStop = await sampleStop(SAMPLE_STOPS.removed);
  const { storage } = await launchApp({ favourites: [aFavourite({}, removedStop)] });
  await tap("Settings");
  await runUpdate();
  await tap("Glance");
  expect(getWorkCard()).toHaveAccessibleName(`Work, ${removedStop.name}, stop ${removedStop.code}. Stop removed`);

  // A new launch starts on the older dataset, which contains the stop.
  screen.unmount();
  await launchApp({ services: { storage } });
  expect(getWorkCard()).toHaveAccessibleName(/Service 14 to /);
});

test("a favourite that has lost a service says so and keeps its other services", async () => {
  const withdrawnService = await (await openBusData()).getService(SAMPLE_SERVICES.withdrawn);
  const stops = await Promise.all(withdrawnService.routes[0].calls.slice(1).map((call) => sampleStop(call.stop)));
  const sharedStop = stops.find((stop) => stop.serviceNos.length > 1);
  const remainingServiceNo = sharedStop.serviceNos.find((serviceNo) => serviceNo !== SAMPLE_SERVICES.withdrawn);
  await launchApp({
    link: "/settings",
    favourites: [aFavourite({ serviceNos: [SAMPLE_SERVICES.withdrawn, remainingServiceNo] }, sharedStop)],
  });
  await runUpdate();
  await tap("Glance");
  expect(getWorkCard()).toHaveAccessibleName(
    new RegExp(`Service ${remainingServiceNo} to .*Service 700 no longer stops here`),
  );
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
  await runUpdate();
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
