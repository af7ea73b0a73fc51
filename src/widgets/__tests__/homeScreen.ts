import { AppRegistry, NativeModules } from "react-native";
import { encodeRecord } from "@/domain/storage/recordFormat";
import { BRIEF_FORMAT } from "@/domain/widgets/formats";
import { createArrivalSource } from "@/services/arrivals/dataMallArrivals";
import { createDataMall } from "@/services/datamall/dataMall";
import { reply } from "../../../test/support/fakeLta";
import { memoryStorage } from "../../../test/support/memoryStorage";
import { storedBy } from "../../../test/support/records";
import { aBrief } from "../../../test/support/widgets";
import { wireBus, wireService } from "../../../test/support/wire";
import { createPhoneWidgets, registerWidgetTask } from "../phoneWidgets";

// The library looks for its native module as it loads, and only on Android.
jest.mock("react-native-android-widget", () => {
  const native = jest.requireActual("react-native");
  native.Platform.OS = "android";
  native.NativeModules.AndroidWidget = {};
  return jest.requireActual("react-native-android-widget");
});

export const BUSES = reply({ Services: [wireService("14", wireBus(4), wireBus(13)), wireService("65", wireBus(7))] });

export const viewsOf = (tree) => [tree, ...(tree.children ?? []).flatMap(viewsOf)];
export const wordsOf = ({ light }) => viewsOf(light).flatMap(({ props }) => props.text ?? []);
export const clicksOf = ({ light }) =>
  viewsOf(light).flatMap(({ props }) => props.clickActionData?.uri ?? props.clickAction ?? []);

/** Tiba's widgets and the widget library, over a stand-in for the library's native module. */
export function androidHomeScreen({ brief = aBrief(), hasPro = true } = {}) {
  const access = { baseUrl: "https://lta.test", accountKey: "key" };
  const fetch = jest.fn(async () => BUSES);
  const services = {
    arrivals: createArrivalSource(createDataMall({ ...access, fetch })),
    storage: memoryStorage(brief ? { [BRIEF_FORMAT.key]: encodeRecord(BRIEF_FORMAT, brief) } : {}),
    secrets: memoryStorage(storedBy({ hasPro })),
    entitlements: { isPro: jest.fn(async () => hasPro) },
  };

  const frames = [];
  const placed = (widgetName) => ({ widgetName, widgetId: 1, width: 340, height: 200 });
  const native = Object.assign(NativeModules.AndroidWidget, {
    getWidgetInfo: async (name) => [placed(name)],
    drawWidgetById: (trees, name) => frames.push({ ...trees, name }),
    requestPinWidget: jest.fn(async () => true),
  });
  const register = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation(() => {});
  registerWidgetTask(services);
  const task = register.mock.lastCall[1]();

  return {
    ...services,
    fetch,
    frames,
    native,
    widgets: createPhoneWidgets(services, access),
    /** Runs the headless task as Android would, and gives what was last drawn. */
    async run(widgetName, widgetAction = "WIDGET_UPDATE", size = {}) {
      await task({ ...placed(widgetName), ...size, widgetAction });
      return frames.at(-1);
    },
  };
}
