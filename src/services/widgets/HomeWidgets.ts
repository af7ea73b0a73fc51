import type { WidgetBrief, WidgetKind } from "@/domain/widgets/brief";

/** The widgets on the phone's home screen. */
export interface HomeWidgets {
  /** Leaves the brief where they can read it with the app closed, and redraws them if it is news. */
  publish(brief: WidgetBrief): Promise<void>;
  /** Asks the home screen to offer a widget, and gives whether it will. Null where an app cannot ask. */
  offer: ((kind: WidgetKind) => Promise<boolean>) | null;
}
