import {
  getWidgetInfo,
  requestPinWidget,
  requestWidgetUpdateById,
  type WidgetInfo,
  type WidgetTaskHandler,
} from "react-native-android-widget";
import { WIDGET_KINDS } from "@/domain/widgets/brief";
import { BRIEF_FORMAT } from "@/domain/widgets/formats";
import kinds from "@/domain/widgets/kinds.json";
import type { HomeWidgets } from "@/services/widgets/HomeWidgets";
import { writeIfChanged } from "@/services/widgets/widgetRecords";
import { androidViews } from "./androidViews";
import { refreshWidget, type WidgetServices } from "./refreshWidget";

/** What Android runs, with or without the app, when a widget is added, resized, tapped or due its update. */
export function createWidgetTask(services: WidgetServices): WidgetTaskHandler {
  return async ({ widgetInfo: { widgetName, width, height }, widgetAction, renderWidget }) => {
    const kind = WIDGET_KINDS.find((candidate) => kinds[candidate].androidName === widgetName);
    // A launcher may add a widget before it has a size. A resize follows.
    if (!kind || widgetAction === "WIDGET_DELETED" || width === 0 || height === 0) return;
    await refreshWidget(services, {
      kind,
      isTapped: widgetAction === "WIDGET_CLICK",
      draw: (frame) => renderWidget(androidViews(frame, { width, height })),
    });
  };
}

export function createAndroidWidgets(services: WidgetServices): HomeWidgets {
  const task = createWidgetTask(services);
  const update = (widgetInfo: WidgetInfo): Promise<void> =>
    task({
      widgetInfo,
      widgetAction: "WIDGET_UPDATE",
      renderWidget: (views) => void requestWidgetUpdateById({ ...widgetInfo, renderWidget: () => views }),
    });

  // In Expo Go the library's native calls reject, which is to say that there are no widgets.
  return {
    async publish(brief) {
      if (!(await writeIfChanged(services.storage, BRIEF_FORMAT, brief))) return;
      const placed = WIDGET_KINDS.map((kind) => getWidgetInfo(kinds[kind].androidName).catch(() => []));
      await Promise.all((await Promise.all(placed)).flat().map(update));
    },
    offer: (kind) => requestPinWidget({ widgetName: kinds[kind].androidName }).catch(() => false),
  };
}
