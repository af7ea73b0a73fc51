import { fireEvent, screen } from "@testing-library/react-native";
import { SECOND } from "@/domain/time";
import { paletteFor } from "@/theme/palette";
import { reply } from "../../../test/support/fakeLta";
import { launchApp, settle, tap, wait } from "../../../test/support/launchApp";
import { aFavourite } from "../../../test/support/records";
import { wireBus, wireService } from "../../../test/support/wire";

const expectTheme = (scheme, accent) =>
  expect(screen.getAllByText("Settings").at(-1)).toHaveStyle({ color: paletteFor({ scheme, accent }).accent });
const isLocked = () => screen.queryByRole("button", { name: "Dark mode, Requires Pro" }) !== null;

test("display settings reach Glance at once, and outlast a restart", async () => {
  const respond = async () => reply({ Services: [wireService("14", wireBus(4.5))] });
  const { storage } = await launchApp({ favourites: [aFavourite()], respond });
  const card = () => screen.getByRole("button", { name: /^Work/ });
  expect(card()).toHaveTextContent(/Bedok IntDoubleSeats4\smin/);

  await tap("Settings");
  await tap("Bus type", "switch");
  await tap("Crowd level", "switch");
  await tap("Clock time", "radio");
  await tap("Glance");
  expect(card()).toHaveTextContent(/Bedok Int08:18/);

  screen.unmount();
  await launchApp({ services: { storage }, respond });
  expect(card()).toHaveTextContent(/Bedok Int08:18/);
});

test("when Pro lapses the theme falls back, and the rider's choices return with it", async () => {
  const { setControls, setAppState } = await launchApp({
    link: "/settings",
    hasPro: true,
    settings: { theme: "dark", accent: "rose" },
  });
  expectTheme("dark", "rose");

  await setControls({ store: "revoke" });
  await setAppState("background");
  await setAppState("active");
  expectTheme("light", "blue");

  await setControls({ store: "grant", ownsPro: true });
  await tap("Restore purchase");
  expect(screen.getByText("Tiba Pro restored")).toBeOnTheScreen();
  expectTheme("dark", "rose");
});

test("the map follows the theme until the rider picks a style", async () => {
  await launchApp({ link: "/settings", hasPro: true, settings: { theme: "dark" } });
  await tap("Map style, Night");
  await tap("Grey", "radio");
  await tap("Back");
  await tap("Light", "radio");
  expect(screen.getByRole("button", { name: "Map style, Grey" })).toBeOnTheScreen();
});

test.each([
  ["refuse", /refused the purchase/],
  ["cancel", /Purchase cancelled/],
  ["unreachable", /store can’t be reached/],
])("a store set to %s leaves the free tier, and says so", async (store, message) => {
  await launchApp({ link: "/pro", controls: { store } });
  await tap("Upgrade to Pro");
  expect(screen.getByText(message)).toBeOnTheScreen();
  await tap("Close");
  expect(isLocked()).toBe(true);
});

test("a double tap buys once, and returns to the unlocked control", async () => {
  const { store } = await launchApp({ link: "/settings" });
  const confirm = jest.fn(() => new Promise((resolve) => setTimeout(resolve, SECOND, true)));
  store.confirmWith(confirm);
  await tap("Dark", "radio");
  const upgrade = screen.getByRole("button", { name: "Upgrade to Pro" });
  fireEvent.press(upgrade);
  fireEvent.press(upgrade);
  await settle();
  await wait(2 * SECOND);
  expect(confirm).toHaveBeenCalledTimes(1);
  await tap("Dark", "radio");
  expectTheme("dark", "blue");
});

test("restoring says when there is nothing to restore", async () => {
  await launchApp({ link: "/settings" });
  await tap("Restore purchase");
  expect(screen.getByText(/No purchase to restore/)).toBeOnTheScreen();
});

test("a build with no store says so, and stays free whatever is cached", async () => {
  await launchApp({ link: "/settings", hasPro: true, services: { entitlements: null } });
  expect(isLocked()).toBe(true);
  await tap("Upgrade to Pro");
  expect(screen.getByText("Purchases are unavailable in this version of Tiba.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Upgrade to Pro" })).toBeNull();
});

test("About credits the data with its date, and the map", async () => {
  await launchApp({ link: "/settings" });
  await tap("About");
  expect(screen.getByText(/Open Data Licence 1\.0.*accessed on 2 Mar 2026/)).toBeOnTheScreen();
  expect(screen.getByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
});
