import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { MINUTE } from "@/domain/time";
import { SAMPLE_STOPS, THREE_SERVICES } from "../../../dev/sample/landmarks";
import { launchApp, tap } from "../../../test/support/launchApp";
import { aFavourite, anArrival, fixedArrivals, MORNING } from "../../../test/support/records";

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test("a favourite reads as one label with service, destination, minutes and crowding in full words", async () => {
  await launchApp({
    favourites: [aFavourite()],
    services: { arrivals: fixedArrivals([anArrival({ estimatedAt: MORNING + 4.5 * MINUTE, load: "limited" })]) },
  });
  expect(screen.getByRole("button", { name: /^Work/ })).toHaveAccessibleName(
    "Work, Orchard Stn, stop 09041. Service 14 to Bedok Int: 4 minutes, double deck, limited standing room",
  );
});

test("VoiceOver announces a validation error in the editor", async () => {
  await launchApp({ link: `/stop/${SAMPLE_STOPS.threeServices.code}` });
  await tap("Favourite");
  await tap("Save");
  expect(announce).toHaveBeenCalledWith(expect.stringMatching(/at least one service/));
});

test("VoiceOver announces the new focus stop after a step", async () => {
  await launchApp({ link: "/service/14" });
  await tap("Next stop");
  expect(announce.mock.calls).toEqual([[expect.stringMatching(/, Stop 2 of \d+$/)]]);
});

test("VoiceOver announces the new service after cycling", async () => {
  const [firstServiceNo, secondServiceNo] = THREE_SERVICES;
  await launchApp({ link: `/service/${firstServiceNo}?stop=${SAMPLE_STOPS.threeServices.code}` });
  await tap("Next service");
  expect(announce).toHaveBeenCalledWith(`Service ${secondServiceNo}`);
});
