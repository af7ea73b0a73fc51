import { screen } from "@testing-library/react-native";
import { SECOND } from "@/domain/time";
import { SAMPLE_STOPS, UNKNOWN_SERVICE_NO, UNKNOWN_STOP_CODE } from "../../../dev/sample/landmarks";
import { launchApp, tap, wait } from "../../../test/support/launchApp";

test.each([
  ["/", "Glance"],
  ["/search", "Search"],
  ["/settings", "Settings"],
  ["/pro", "Tiba Pro"],
  ["/widgets", "Widgets"],
  [`/stop/${SAMPLE_STOPS.orchard.code}`, SAMPLE_STOPS.orchard.name],
  [`/service/14?stop=${SAMPLE_STOPS.orchard.code}`, "Service 14"],
  [`/stop/${UNKNOWN_STOP_CODE}`, "Stop not found"],
  [`/service/${UNKNOWN_SERVICE_NO}`, "Service not found"],
  ["/unknown/%E0%A4%A", "Link not found"],
])("the link %s opens the screen titled %s", async (link, expectedHeading) => {
  await launchApp({ link });
  expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
});

test("Back from an unknown link goes to Glance", async () => {
  await launchApp({ link: "/unknown" });
  await tap("Back");
  expect(screen.getByRole("heading", { name: "Glance" })).toBeOnTheScreen();
});

test("an initial link that the platform reports late is still opened", async () => {
  await launchApp({ getInitialUrl: () => new Promise((resolve) => setTimeout(resolve, SECOND, "tiba://settings")) });
  await wait(3 * SECOND);
  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});

test("the app opens on Glance when the platform cannot read the initial link", async () => {
  await launchApp({ getInitialUrl: () => Promise.reject(new Error("Could not get the initial URL")) });
  expect(screen.getByRole("heading", { name: "Glance" })).toBeOnTheScreen();
});
