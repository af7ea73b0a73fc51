import { Platform } from "react-native";
import { registerWidgetTaskHandler } from "react-native-android-widget";
import type { DataMallAccess } from "@/domain/widgets/sharedFile";
import type { HomeWidgets } from "@/services/widgets/HomeWidgets";
import { createAndroidWidgets, createWidgetTask } from "./androidWidgets";
import { createIosWidgets } from "./iosWidgets";
import type { WidgetServices } from "./refreshWidget";

/** Android's widgets run on the app's own services. The iOS extension cannot, and calls `dataMall` itself. */
export function createPhoneWidgets(services: WidgetServices, dataMall: DataMallAccess): HomeWidgets {
  return Platform.OS === "android" ? createAndroidWidgets(services) : createIosWidgets(dataMall);
}

/** Call it at the top level of the entry, since Android starts the task without rendering the app. */
export function registerWidgetTask(services: WidgetServices): void {
  if (Platform.OS === "android") registerWidgetTaskHandler(createWidgetTask(services));
}
