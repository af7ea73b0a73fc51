import { fireEvent, screen } from "@testing-library/react-native";
import { MOST_FAVOURITES } from "@/domain/favourites/favourite";
import { HOUR } from "@/domain/time";
import { SAMPLE_SERVICES, SAMPLE_STOPS } from "../../../dev/sample/landmarks";
import { sampleStop } from "../../../test/support/busData";
import { reply } from "../../../test/support/fakeLta";
import { launchApp, settle, tap, type, wait } from "../../../test/support/launchApp";
import { memoryStorage } from "../../../test/support/memoryStorage";
import { aFavourite, singapore } from "../../../test/support/records";
import { wireBus, wireService } from "../../../test/support/wire";

const cards = () =>
  screen.queryAllByRole("button", { name: /^(Work|Gym|Home),/ }).map((card) => card.props.accessibilityLabel);
const cardLabels = () => cards().map((name) => name.split(",")[0]);
const three = ["Work", "Gym", "Home"].map((label, manualOrder) => aFavourite({ label, manualOrder }));

/** From an empty Glance, by way of the nearest stops. */
async function launchIntoEditor(landmark, options = {}) {
  const stop = await sampleStop(landmark);
  const app = await launchApp({ position: stop, ...options });
  await tap(new RegExp(`stop ${stop.code}`));
  await tap("Favourite");
  return app;
}

test("a card shows the first three buses across its services, and no others", async () => {
  const Services = [
    wireService("7", wireBus(1.5)),
    wireService("14", wireBus(7.5), wireBus(9.5), wireBus(30)),
    wireService("65", wireBus(4.5, { Load: "SDA" })),
  ];
  await launchApp({ favourites: [aFavourite({ serviceNos: ["14", "65"] })], respond: async () => reply({ Services }) });
  expect(cards()).toEqual([
    "Work, Orchard Stn, stop 09041. Service 65 to Bedok Int: 4 minutes, double deck, standing room; " +
      "then Service 14 to Bedok Int: 7 minutes, double deck, seats available; then 9 minutes, double deck, seats available",
  ]);
});

test("cards follow a fix that corrects the last known position", async () => {
  const [tampines, clementi] = await Promise.all(
    [SAMPLE_STOPS.tampinesInterchange, SAMPLE_STOPS.clementiInterchange].map(sampleStop),
  );
  const favourites = [aFavourite({ label: "Work" }, clementi), aFavourite({ label: "Home", manualOrder: 1 }, tampines)];
  const { moveRider } = await launchApp({ favourites, position: tampines });
  expect(cardLabels()).toEqual(["Home", "Work"]);
  await moveRider(clementi);
  expect(cardLabels()).toEqual(["Work", "Home"]);
  await tap("Edit");
  expect(screen.getByText("Glance is sorted by distance")).toBeVisible();
});

describe("the editor", () => {
  test("shows each error beside its field, and saves nothing", async () => {
    const { storage } = await launchIntoEditor(SAMPLE_STOPS.orchard);
    await tap("Save");
    expect(screen.getAllByRole("alert")).toHaveLength(2);
    expect(screen.getByText("Choose at least one service.")).toBeOnTheScreen();
    expect(storage.items["tiba.favourites"]).toBeUndefined();
  });

  test("saves at 03:00, names the first bus, and has timings in the morning", async () => {
    const night = { now: singapore("2026-09-16T03:00:00"), respond: async () => reply({ Services: [] }) };
    const { lta, setAppState } = await launchIntoEditor(SAMPLE_STOPS.orchard, night);
    await type("Label", "Work");
    await tap(/^Service 14 to/, "checkbox");
    await tap("Save");
    expect(cards()).toEqual([expect.stringMatching(/Not in operation, First bus 0[56]:\d\d$/)]);

    await setAppState("background");
    jest.setSystemTime(Date.now() + 5 * HOUR);
    lta.respond = async () => reply({ Services: [wireService("14", wireBus(0.5))] });
    await setAppState("active");
    expect(cards()).toEqual([expect.stringMatching(/14 minutes/)]);
  });

  test("keeps the chosen direction of a service that calls both ways", async () => {
    await launchIntoEditor(SAMPLE_STOPS.calledTwice);
    const ways = screen.getAllByRole("checkbox", {
      name: new RegExp(`^Service ${SAMPLE_SERVICES.bothWaysAtOneStop} to`),
    });
    const [passedOver, chosen] = ways.map((way) => way.props.accessibilityLabel);
    await tap(chosen, "checkbox");
    await tap("Home");
    await tap("Save");
    expect(cards()[0]).toContain(`${chosen}: `);
    expect(cards()[0]).not.toContain(passedOver);
  });

  test("reports a failed write, keeps what was typed, and can try again", async () => {
    const { storage } = await launchIntoEditor(SAMPLE_STOPS.orchard);
    await type("Label", "  Work ");
    await tap("Select all");
    storage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));
    await tap("Save");
    expect(screen.getByText(/favourites couldn’t be saved/)).toBeOnTheScreen();
    await tap("Save");
    expect(cardLabels()).toEqual(["Work"]);
  });

  test("asks before throwing typed text away", async () => {
    await launchIntoEditor(SAMPLE_STOPS.orchard);
    await type("Label", "Work");
    await tap("Cancel");
    await tap("Keep editing");
    expect(screen.getByLabelText("Label")).toHaveDisplayValue("Work");
    await tap("Cancel");
    await tap("Discard");
    await wait(1000);
    expect(screen.queryByLabelText("Label")).toBeNull();
  });

  test("opens on a long press, refuses a sibling's label, and renames in place", async () => {
    await launchApp({ favourites: three.slice(0, 2) });
    fireEvent(screen.getByRole("button", { name: /^Work/ }), "longPress");
    await settle();
    await type("Label", " gym");
    expect(screen.getByRole("alert")).toHaveTextContent(/already have “Gym”/);
    await type("Label", "Home");
    await tap("Save");
    expect(cardLabels()).toEqual(["Home", "Gym"]);
  });

  test("refuses a favourite past the limit", async () => {
    const favourites = Array.from({ length: MOST_FAVOURITES }, (_, manualOrder) =>
      aFavourite({ label: `No. ${manualOrder}`, manualOrder }),
    );
    await launchApp({ favourites });
    await tap(/^No\. 0,/);
    await tap("Favourite");
    expect(screen.getByText("Tiba holds up to 200. Delete one on Glance to add another.")).toBeOnTheScreen();
  });

  test("explains a stop where nobody boards", async () => {
    await launchIntoEditor(SAMPLE_STOPS.alightingOnly);
    expect(screen.getByText("No buses to board")).toBeOnTheScreen();
  });
});

test("Edit reorders without dragging, deletes with undo, and it all outlasts a restart", async () => {
  const { storage } = await launchApp({ favourites: three });
  await tap("Edit");
  await tap("Move Home up");
  await tap("Delete Work");
  await tap("Undo");
  await tap("Delete Gym");
  screen.unmount();

  await launchApp({ services: { storage } });
  expect(cardLabels()).toEqual(["Work", "Home"]);
});

test("a damaged favourite is reported, and the others open", async () => {
  const storage = memoryStorage({ "tiba.favourites": JSON.stringify({ version: 1, data: [three[0], 7, three[2]] }) });
  await launchApp({ services: { storage } });
  expect(cardLabels()).toEqual(["Work", "Home"]);
  expect(screen.getByText("Some saved favourites were damaged and have been set aside.")).toBeOnTheScreen();
});
