import type { ReactElement } from "react";
import type { Feed } from "@/domain/feed/feed";
import { timingsNotice } from "@/domain/feed/feedNotice";
import { Notice, type NoticeProps } from "../ui/Notice";

/** Says why timings are not live, and how old they are. Nothing while they are. */
export function TimingsNotice({
  feed,
  style,
}: { feed: Feed<unknown> } & Pick<NoticeProps, "style">): ReactElement | null {
  const notice = timingsNotice(feed);
  if (!notice) return null;
  const icon = feed.status === "offline" ? "cloud-offline-outline" : "warning-outline";
  return <Notice icon={icon} title={notice.title} details={[notice.detail, notice.lastUpdate]} style={style} />;
}
