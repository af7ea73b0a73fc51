import { stopsToAsk, type WidgetKind } from "@/domain/widgets/brief";
import { type WidgetContent, widgetContent } from "@/domain/widgets/content";
import { showToast } from "./toast";
import { useArrivalsAtStops } from "./useArrivals";
import { useNow } from "./useClock";
import { useServices } from "./useServices";
import { useWidgetBrief } from "./useWidgetBrief";

/** What a widget would show now, on the app's own live timings. */
export function useWidgetContent(kind: WidgetKind, isRefreshing: boolean): WidgetContent {
  const { brief } = useWidgetBrief();
  const stopCodes = stopsToAsk(kind, brief);
  const polled = useArrivalsAtStops(stopCodes, true);
  const now = useNow(polled.flatMap(({ answer }) => answer?.value.map((bus) => bus.estimatedAt) ?? []));
  const feeds = Object.fromEntries(stopCodes.map((stopCode, index) => [stopCode, polled[index]]));
  return widgetContent(kind, { brief, feeds, isRefreshing, now });
}

/** A way to have the home screen offer a widget, on phones that allow it. */
export function useWidgetOffer(): ((kind: WidgetKind) => void) | null {
  const { offer } = useServices().widgets;
  const report = (isOffered: boolean): void => {
    if (!isOffered) showToast({ kind: "info", message: "Your home screen can’t add it from here. Follow the steps." });
  };
  return offer && ((kind) => void offer(kind).then(report));
}
