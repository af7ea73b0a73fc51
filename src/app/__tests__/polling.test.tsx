import { act, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { MINUTE, SECOND } from "@/domain/time";
import { reply } from "../../../test/support/fakeLta";
import { launchApp, settle, tap, wait } from "../../../test/support/launchApp";
import { aFavourite } from "../../../test/support/records";
import { wireBus, wireService } from "../../../test/support/wire";

const favourites = [aFavourite()];
const twoBuses = async () => reply({ Services: [wireService("14", wireBus(5.5), wireBus(12.5))] });
const notFound = async () => reply("The requested API was not found", 404);
const never = () => new Promise<never>(() => {});
const card = () => screen.getByRole("button", { name: /^Work/ });

test("asks once for each distinct stop every 15 s, however slowly LTA answers", async () => {
  const slowly = () => new Promise<void>((resolve) => setTimeout(resolve, 3 * SECOND)).then(twoBuses);
  const { lta } = await launchApp({
    favourites: [aFavourite(), aFavourite({ label: "Gym" }), aFavourite({ label: "Home", stopCode: "04161" })],
    respond: slowly,
  });
  await wait(29 * SECOND);
  expect(lta.stopsAsked().sort()).toEqual(["04161", "04161", "09041", "09041"]);
  await wait(SECOND);
  expect(lta.stopsAsked()).toHaveLength(6);
});

test("asks nothing for a covered screen, and catches up on return", async () => {
  const { lta } = await launchApp({ favourites });
  await tap("Settings");
  await wait(MINUTE);
  expect(lta.stopsAsked()).toHaveLength(1);
  await tap("Glance");
  expect(lta.stopsAsked()).toHaveLength(2);
});

test("after 3 minutes in the background, a bus that was 5:30 away reads 2 min at once and a fetch starts", async () => {
  const { lta, setAppState } = await launchApp({ favourites, respond: twoBuses });
  await setAppState("background");
  await wait(3 * MINUTE);
  expect(lta.stopsAsked()).toHaveLength(1);

  lta.respond = never;
  await setAppState("active");
  expect(card()).toHaveAccessibleName(/Service 14 to Bedok Int: 2 minutes/);
  expect(lta.stopsAsked()).toHaveLength(2);
});

test("fetches on resuming even when the last answer is seconds old, and on a pull", async () => {
  const { lta, setAppState } = await launchApp({ favourites });
  await setAppState("background");
  await setAppState("active");
  expect(lta.stopsAsked()).toHaveLength(2);
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await settle();
  expect(lta.stopsAsked()).toHaveLength(3);
});

test("warns at the third failure in a row, and a good answer starts the count again", async () => {
  const { lta } = await launchApp({ favourites, respond: twoBuses });
  for (const respond of [notFound, notFound, twoBuses, notFound, notFound]) {
    lta.respond = respond;
    await wait(15 * SECOND);
    expect(screen.queryByText("Timings may be outdated")).toBeNull();
  }
  await wait(15 * SECOND);
  expect(card()).toHaveAccessibleName(/3 minutes.*Timings may be outdated/);
  expect(lta.stopsAsked()).toHaveLength(7);
});

test("after 20 minutes of failures the data's age shows and nothing sticks on Arr", async () => {
  const { lta } = await launchApp({ favourites, respond: twoBuses });
  lta.respond = notFound;
  await wait(20 * MINUTE);
  expect(screen.getByText("Last updated 08:14")).toBeVisible();
  expect(card()).not.toHaveTextContent(/Arr|\d min|No estimate/);
});

test("a request that never ends fails at 8 s, and later polls go ahead", async () => {
  const { lta } = await launchApp({ favourites, respond: never });
  await wait(7.9 * SECOND);
  expect(card()).toHaveAccessibleName(/Loading timings/);
  await wait(0.1 * SECOND);
  expect(screen.getByText("LTA is taking too long to answer.")).toBeVisible();
  lta.respond = twoBuses;
  await wait(7 * SECOND);
  expect(card()).toHaveAccessibleName(/5 minutes/);
});

test("a 404 is a failure, not an absence of buses", async () => {
  await launchApp({ favourites, respond: notFound });
  expect(screen.getByText("Live timings unavailable")).toBeVisible();
  expect(screen.queryByText("No estimate")).toBeNull();
});

test("names a refused key as the cause", async () => {
  await launchApp({ favourites, respond: async () => reply("", 401) });
  expect(screen.getByText("LTA DataMall refused Tiba’s access key.")).toBeVisible();
});

test("backs off on a quota answer, even across a resume, and never shows its body", async () => {
  const quota = async () => reply({ fault: { faultstring: "Rate limit quota violation. Identifier : SECRET" } }, 500);
  const { lta, setAppState } = await launchApp({ favourites, respond: quota });
  await setAppState("background");
  await setAppState("active");
  await wait(89 * SECOND);
  expect(lta.stopsAsked()).toHaveLength(2);
  expect(card()).not.toHaveTextContent(/SECRET/);

  lta.respond = twoBuses;
  await wait(16 * SECOND);
  expect(lta.stopsAsked()).toHaveLength(4);
});

test("offline, keeps the last timings with their time, and fetches on reconnecting", async () => {
  const { lta, setControls } = await launchApp({ favourites, respond: twoBuses });
  await setControls({ network: "offline" });
  await wait(2 * MINUTE);
  expect(card()).toHaveAccessibleName(/3 minutes.*Offline/);
  expect(screen.getByText("Last updated 08:14")).toBeVisible();
  expect(lta.stopsAsked()).toHaveLength(1);
  await setControls({ network: "online" });
  expect(lta.stopsAsked()).toHaveLength(2);
});

test("timings wait for neither the database, a location fix nor the store", async () => {
  const busData = { getVersions: never, getCatalogue: never, getCallsAt: never, getService: never, install: never };
  const entitlements = { isPro: never, restore: never, purchasePro: never };
  await launchApp({
    favourites,
    respond: twoBuses,
    services: { busData, entitlements, location: { watch: () => () => {} } },
  });
  expect(card()).toHaveAccessibleName(/Service 14: 5 minutes/);
  await tap(/^Work/);
  expect(screen.getByRole("button", { name: /^Service 14: 5 minutes/ })).toBeVisible();
});

test.each([
  ["/", ["09041"]],
  ["/stop/04161", ["04161"]],
  ["/stop/abc", []],
  ["/settings", []],
])("launching at %s requests only the stops on that screen, once each", async (link, expectedStopCodes) => {
  const { lta } = await launchApp({ link, favourites });
  await wait(SECOND);
  expect(lta.stopsAsked()).toEqual(expectedStopCodes);
});

test("a running countdown ring causes no React commits", async () => {
  const { onCommit } = await launchApp({ favourites, respond: twoBuses });
  await wait(3 * SECOND);
  expect(onCommit).toHaveBeenCalled();
  onCommit.mockClear();
  await wait(10 * SECOND);
  expect(onCommit).not.toHaveBeenCalled();
});
