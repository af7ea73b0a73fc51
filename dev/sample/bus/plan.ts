import type { Waypoint } from "./findWay";

export type Category = "TRUNK" | "FEEDER" | "EXPRESS" | "CITY_LINK";

/** A service before its way is found. It is a loop if it ends where it starts. */
export interface Plan {
  serviceNo: string;
  operator: string;
  category: Category;
  via: Waypoint[];
  runsBothWays: boolean;
}

/** Such services take the expressways, and run only in the weekday peaks. */
export function isExpress(category: Category): boolean {
  return category === "EXPRESS" || category === "CITY_LINK";
}

export function trunk(serviceNo: string, operator: string, via: Waypoint[]): Plan {
  return { serviceNo, operator, category: "TRUNK", via, runsBothWays: true };
}

export function loop(serviceNo: string, operator: string, terminus: Waypoint, via: Waypoint[]): Plan {
  return { serviceNo, operator, category: "FEEDER", via: [terminus, ...via, terminus], runsBothWays: false };
}
