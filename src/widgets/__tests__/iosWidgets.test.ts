import { Paths } from "expo-file-system";
import { AppRegistry } from "react-native";
import { aBrief } from "../../../test/support/widgets";
import { createPhoneWidgets, registerWidgetTask } from "../phoneWidgets";

const mockDisk = new Map<string, string>();

jest.mock("expo-file-system", () => ({
  Paths: {},
  File: function (folder, name) {
    const uri = `${folder}/${name}`;
    return {
      uri,
      exists: mockDisk.has(uri),
      text: async () => mockDisk.get(uri),
      write: (text) => mockDisk.set(uri, text),
      moveSync: (destination) => mockDisk.set(destination.uri, mockDisk.get(uri)).delete(uri),
    };
  },
}));

/** What the extension would read each time that it is reloaded. */
let reloads: Record<string, string>[];
const widgets = createPhoneWidgets({}, { baseUrl: "https://lta.test", accountKey: "key" });

beforeEach(() => {
  reloads = [];
  mockDisk.clear();
  Paths.appleSharedContainers = { "group.sg.tiba.app": "group" };
  globalThis.expo.modules.WidgetCentre = { reload: () => reloads.push(Object.fromEntries(mockDisk)) };
});

it("writes the shared file, and then reloads the widgets", async () => {
  await widgets.publish(aBrief());
  expect(reloads).toEqual([{ "group/widgets.json": expect.any(String) }]);
  expect(JSON.parse(mockDisk.get("group/widgets.json"))).toMatchObject({
    version: 1,
    data: { baseUrl: "https://lta.test", accountKey: "key", favourites: [{ title: "Work" }] },
  });
});

it("reloads only for a change", async () => {
  for (const accent of ["blue", "blue", "rose"]) await widgets.publish(aBrief({ accent }));
  expect(reloads).toHaveLength(2);
});

it("does nothing in Expo Go", async () => {
  Paths.appleSharedContainers = {};
  delete globalThis.expo.modules.WidgetCentre;
  await widgets.publish(aBrief());
  expect(mockDisk.size).toBe(0);
});

it("registers no Android task", () => {
  const register = jest.spyOn(AppRegistry, "registerHeadlessTask");
  registerWidgetTask({});
  expect(register).not.toHaveBeenCalled();
});
