import { DAY, MINUTE } from "@/domain/time";
import { memoryStorage } from "../../../../test/support/memoryStorage";
import { MORNING, storedBy } from "../../../../test/support/records";
import { createProLicence } from "../proLicence";

const unreachable = { isPro: () => Promise.reject(new Error("No network")) };

let secrets;

beforeEach(() => {
  jest.useFakeTimers({ now: MORNING });
  secrets = memoryStorage(storedBy({ hasPro: true }));
});

afterEach(() => jest.useRealTimers());

async function isProOnLaunch(sinceVerified: number, store: object | null = unreachable) {
  jest.setSystemTime(MORNING + sinceVerified);
  return (await createProLicence(store, secrets).recheck())?.isPro ?? false;
}

describe("with the store unreachable, Pro", () => {
  test("lasts 7 days to the millisecond, however often the app is opened", async () => {
    expect(await isProOnLaunch(6 * DAY)).toBe(true);
    expect(await isProOnLaunch(7 * DAY)).toBe(true);
    expect(await isProOnLaunch(7 * DAY + 1)).toBe(false);
  });

  test("is not stretched by setting the clock back", async () => {
    expect(await isProOnLaunch(6 * DAY)).toBe(true);
    expect(await isProOnLaunch(DAY)).toBe(false);
  });

  test("is not revived by setting the clock back", async () => {
    await isProOnLaunch(7 * DAY + 1);
    expect(await isProOnLaunch(7 * DAY - MINUTE)).toBe(false);
  });

  test("outlasts the phone correcting its own clock", async () => {
    expect(await isProOnLaunch(-MINUTE)).toBe(true);
  });

  test("gets a fresh 7 days from each answer", async () => {
    expect(await isProOnLaunch(30 * DAY, { isPro: async () => true })).toBe(true);
    expect(await isProOnLaunch(37 * DAY)).toBe(true);
  });

  test("stays revoked", async () => {
    expect(await isProOnLaunch(DAY, { isPro: async () => false })).toBe(false);
    expect(await isProOnLaunch(2 * DAY)).toBe(false);
  });
});

test("a build with no store grants nothing, whatever is cached", async () => {
  expect(await isProOnLaunch(0, null)).toBe(false);
});

test("a slow check does not undo a purchase made meanwhile", async () => {
  let answerCheck;
  const store = {
    isPro: () => new Promise((resolve) => (answerCheck = resolve)),
    purchasePro: async () => "purchased",
  };
  const licence = createProLicence(store, memoryStorage());
  const check = licence.recheck();
  await licence.purchase();
  answerCheck(false);
  expect((await check).isPro).toBe(true);
});

test("a purchase holds even if it cannot be cached", async () => {
  const broken = memoryStorage();
  broken.setItem.mockRejectedValue(new Error("Keystore failure"));
  const licence = createProLicence({ purchasePro: async () => "purchased" }, broken);
  await licence.purchase();
  expect((await licence.cached()).isPro).toBe(true);
});
