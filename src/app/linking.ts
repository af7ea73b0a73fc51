import type { LinkingOptions, NavigationState, PartialState } from "@react-navigation/native";
import { Linking } from "react-native";
import { type Link, LINK_SCHEME, linkPath, parseLink } from "@/domain/links";
import type { StackParams, TabParams } from "./routes";

type State = PartialState<NavigationState>;

export const linking: LinkingOptions<StackParams> = {
  prefixes: [`${LINK_SCHEME}://`],
  getInitialURL: getInitialUrl,
  getStateFromPath: (path) => stateFor(parseLink(path)),
  getPathFromState: (state) => linkPath(linkFor(state) ?? { to: "glance" }),
};

/** Replaces React Navigation's default, whose 150 ms timeout would drop a widget's link during a slow cold start. */
export function getInitialUrl(): Promise<string | null> {
  return Linking.getInitialURL().catch(() => null);
}

/** The tabs are always beneath, so that Back from a link has somewhere to go. */
function stateFor(link: Link): State {
  switch (link.to) {
    case "glance":
      return { routes: [tabs("Glance")] };
    case "map":
      return { routes: [tabs("Map")] };
    case "stop":
      return { routes: [tabs("Map", { stopCode: link.stopCode })] };
    case "search":
      return { routes: [tabs("Search")] };
    case "settings":
      return { routes: [tabs("Settings")] };
    case "service":
      return {
        routes: [tabs("Glance"), { name: "Service", params: { serviceNo: link.serviceNo, stopCode: link.stopCode } }],
      };
    case "pro":
      return { routes: [tabs("Settings"), { name: "Upgrade" }] };
    case "widgets":
      // It is the Stop widget that links here, for a stop to be chosen.
      return { routes: [tabs("Settings"), { name: "Widgets", params: { kind: "stop" } }] };
    case "nowhere":
      return { routes: [tabs("Glance"), { name: "NotFound" }] };
  }
}

function tabs<Name extends keyof TabParams>(name: Name, params?: TabParams[Name]): State["routes"][number] {
  return { name: "Tabs", state: { routes: [{ name, params }] } };
}

/** The link of the topmost screen that has one. */
function linkFor({ routes, index = routes.length - 1 }: State | NavigationState): Link | null {
  const links = routes.slice(0, index + 1).map(({ name, params, state }): Link | null => {
    const { serviceNo, stopCode }: Partial<StackParams["Service"]> = params ?? {};
    if (state) return linkFor(state);
    if (name === "Service" && serviceNo) return { to: "service", serviceNo, stopCode };
    if (name === "Map" && stopCode) return { to: "stop", stopCode };
    return PLAIN_LINKS[name] ?? null;
  });
  return links.reverse().find(Boolean) ?? null;
}

const PLAIN_LINKS: Partial<Record<string, Link>> = {
  Glance: { to: "glance" },
  Map: { to: "map" },
  Search: { to: "search" },
  Settings: { to: "settings" },
  Upgrade: { to: "pro" },
  Widgets: { to: "widgets" },
  NotFound: { to: "nowhere" },
};
