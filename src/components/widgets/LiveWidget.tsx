import { type ReactElement, useState } from "react";
import type { WidgetKind } from "@/domain/widgets/brief";
import type { WidgetLink } from "@/domain/widgets/messages";
import { useRefreshFeeds } from "@/hooks/usePolling";
import { useWidgetContent } from "@/hooks/useWidgets";
import { WidgetPreview } from "./WidgetPreview";

/** The rider's own widget, which answers to taps as the real one does. */
export function LiveWidget({ kind, onOpen }: { kind: WidgetKind; onOpen: (link: WidgetLink) => void }): ReactElement {
  const refreshFeeds = useRefreshFeeds();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = (): void => {
    setIsRefreshing(true);
    void refreshFeeds().then(() => setIsRefreshing(false));
  };
  const content = useWidgetContent(kind, isRefreshing);
  return <WidgetPreview content={content} hasDock onTap={(link) => (link ? onOpen(link) : refresh())} />;
}
