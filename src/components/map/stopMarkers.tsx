import type { ReactNode } from "react";
import type { LatLon } from "@/domain/geo";
import type { Cluster } from "@/domain/map/clusters";
import type { NameTag } from "@/domain/map/nameTags";
import { CENTRE_ANCHOR, type MapMarker } from "@/domain/map/surface";
import type { BusStop } from "@/domain/network";
import { joinParts } from "@/domain/text";
import { LAYERS, THUMB_SIZE } from "./markerLayout";
import { ClusterSymbol, StopName, StopSymbol } from "./StopSymbols";

type Marker = MapMarker<ReactNode>;

export function stopMarker(stop: BusStop, position: LatLon, isOpen: boolean, onPress: () => void): Marker {
  return {
    id: `stop/${stop.code}`,
    position,
    size: THUMB_SIZE,
    anchor: CENTRE_ANCHOR,
    zIndex: isOpen ? LAYERS.selected : LAYERS.stop,
    label: joinParts([stop.name, `stop ${stop.code}`, isOpen && "selected"], ", "),
    onPress,
    look: isOpen ? "open" : "plain",
    content: <StopSymbol isOpen={isOpen} />,
  };
}

export function nameMarker({ code, name }: BusStop, position: LatLon, tag: NameTag): Marker {
  // A tag is only roughly as wide as its name, which keeps to the end nearest the stop.
  const alignSelf = tag.anchor.x < 0 ? "flex-start" : tag.anchor.x > 1 ? "flex-end" : "center";
  return {
    ...tag,
    id: `name/${code}`,
    position,
    zIndex: LAYERS.name,
    label: null,
    look: `${name}/${alignSelf}`,
    content: <StopName name={name} alignSelf={alignSelf} />,
  };
}

export function clusterMarker(cluster: Cluster<BusStop>, onPress: () => void): Marker {
  const count = cluster.members.length;
  return {
    id: `cluster/${cluster.id}`,
    position: cluster,
    size: THUMB_SIZE,
    anchor: CENTRE_ANCHOR,
    zIndex: LAYERS.cluster,
    label: `${count} stops near ${cluster.members[0].road}, zoom in`,
    onPress,
    look: String(count),
    content: <ClusterSymbol count={count} />,
  };
}
