export const LINK_SCHEME = "tiba";

const URL_PREFIX = new RegExp(`^(${LINK_SCHEME}://|https?://[^/]*)`);

const PAGES = ["map", "search", "settings", "pro", "widgets"] as const;

export type Link =
  | { to: "glance" | "nowhere" | (typeof PAGES)[number] }
  | { to: "stop"; stopCode: string }
  | { to: "service"; serviceNo: string; stopCode?: string };

/** Stop codes and service numbers. Whether one exists is for its screen to say. */
const NAME = /^[a-z0-9]{1,12}$/i;

/** Reads a path such as "/service/14?stop=09048". Anything else leads "nowhere". */
export function parseLink(path: string): Link {
  const [location = "", query = ""] = path.trim().replace(/#.*/s, "").split("?");
  const [first, name, ...rest] = location.split("/").filter(Boolean);
  if (first === undefined) return { to: "glance" };

  const page = first.toLowerCase();
  if (name === undefined) return { to: PAGES.find((known) => known === page) ?? "nowhere" };
  if (rest.length > 0 || !NAME.test(name)) return { to: "nowhere" };
  if (page === "stop") return { to: "stop", stopCode: name };
  if (page !== "service") return { to: "nowhere" };

  const stopCode = new URLSearchParams(query).get("stop") ?? "";
  return { to: "service", serviceNo: name, ...(NAME.test(stopCode) && { stopCode }) };
}

/** Reads an absolute URL such as "tiba://stop/09048", in which the path starts directly after the scheme. */
export function parseLinkUrl(url: string): Link {
  return parseLink(url.replace(URL_PREFIX, ""));
}

export function linkPath(link: Link): string {
  switch (link.to) {
    case "glance":
      return "/";
    case "stop":
      return `/stop/${encodeURIComponent(link.stopCode)}`;
    case "service": {
      const query = link.stopCode ? `?stop=${encodeURIComponent(link.stopCode)}` : "";
      return `/service/${encodeURIComponent(link.serviceNo)}${query}`;
    }
    default:
      return `/${link.to}`;
  }
}

/** "tiba://stop/09048". */
export function linkUrl(link: Link): string {
  return `${LINK_SCHEME}:/${linkPath(link)}`;
}
