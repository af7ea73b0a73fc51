import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { StackScreenProps } from "@react-navigation/stack";
import type { Direction } from "@/domain/network";
import type { WidgetKind } from "@/domain/widgets/brief";

/** Map's `stopCode` opens that stop's sheet. Navigating to Glance with `{}` closes its sheet. */
export type TabParams = {
  Glance: Record<string, never> | undefined;
  Map: { stopCode?: string; isFromSearch?: boolean } | undefined;
  Search: { shouldFocus?: boolean } | undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Service: { serviceNo: string; stopCode?: string; direction?: Direction };
  FavouriteEditor: { stopCode: string; favouriteId?: string };
  Upgrade: undefined;
  MapStyle: undefined;
  Widgets: { kind: WidgetKind } | undefined;
  About: undefined;
  NotFound: undefined;
};

export type StackProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackProps<keyof StackParams>
>;
