import * as Location from "expo-location";
import { createDeviceLocation } from "../deviceLocation";

jest.mock("expo-location", () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const phone = jest.mocked(Location);
const remove = jest.fn();
const flush = () => new Promise((resolve) => setImmediate(resolve));
const newListener = () => ({ onPosition: jest.fn(), onDenied: jest.fn() });

beforeEach(() => {
  jest.clearAllMocks();
  phone.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  phone.requestForegroundPermissionsAsync.mockResolvedValue({});
  phone.hasServicesEnabledAsync.mockResolvedValue(true);
  phone.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 1.35, longitude: 103.94 } });
  phone.watchPositionAsync.mockResolvedValue({ remove });
});

test("gives the last known position, then each fix", async () => {
  const listener = newListener();
  createDeviceLocation().watch(listener);
  await flush();
  phone.watchPositionAsync.mock.calls[0][1]({ coords: { latitude: 1.33, longitude: 103.74 } });
  expect(listener.onPosition.mock.calls.flat()).toEqual([
    { lat: 1.35, lon: 103.94 },
    { lat: 1.33, lon: 103.74 },
  ]);
});

test("asks a rider who refuses only once", async () => {
  phone.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  const location = createDeviceLocation();
  const listener = newListener();
  location.watch(newListener())();
  location.watch(listener);
  await flush();
  expect(phone.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(listener.onDenied).toHaveBeenCalledTimes(1);
});

test("leaves no watch running when stopped while starting", async () => {
  const listener = newListener();
  createDeviceLocation().watch(listener)();
  await flush();
  expect(remove).toHaveBeenCalledTimes(1);
  expect(listener.onPosition).not.toHaveBeenCalled();
});
