/** The parts of the app that a widget opens. */
export type WidgetLink = { to: "glance" | "pro" | "search" | "widgets" } | { to: "stop"; stopCode: string };

/** What a widget says in place of timings, and the way out. */
export interface WidgetMessage {
  kind: "message";
  symbol: "lock" | "star" | "pin" | "noEntry";
  title: string;
  detail: string;
  action: { label: string; link: WidgetLink };
}

export const REQUIRES_PRO: WidgetMessage = {
  kind: "message",
  symbol: "lock",
  title: "Requires Pro",
  detail: "See your next bus without opening Tiba.",
  action: { label: "See Tiba Pro", link: { to: "pro" } },
};

export const NOT_SET_UP: WidgetMessage = {
  kind: "message",
  symbol: "pin",
  title: "Almost ready",
  detail: "Open Tiba once to set this widget up.",
  action: { label: "Open Tiba", link: { to: "glance" } },
};

export const NO_FAVOURITES: WidgetMessage = {
  kind: "message",
  symbol: "star",
  title: "No favourites yet",
  detail: "Your top three will show here.",
  action: { label: "Add a favourite", link: { to: "search" } },
};

export const NO_STOP_CHOSEN: WidgetMessage = {
  kind: "message",
  symbol: "pin",
  title: "No stop chosen",
  detail: "Its next buses will show here.",
  action: { label: "Choose a stop", link: { to: "widgets" } },
};

export const STOP_REMOVED: WidgetMessage = {
  ...NO_STOP_CHOSEN,
  symbol: "noEntry",
  title: "Stop removed",
  detail: "Buses no longer call at this stop.",
};
