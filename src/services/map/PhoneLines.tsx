import { memo, type ReactNode, useMemo } from "react";
import { Polyline } from "react-native-maps";
import type { MapLine } from "@/domain/map/surface";
import { toCoordinate } from "./region";

export const PhoneLines = memo(function PhoneLines({ lines }: { lines: readonly MapLine[] }): ReactNode {
  // Any change mounts them all afresh: iOS stacks lines as they mount, and Android goes back to a line's first look.
  const edition = lines.map(({ id, points, colour, width }) => [id, points.length, colour, width].join()).join();
  return lines.map((line, position) => <Line key={`${position} ${edition}`} zIndex={position} {...line} />);
});

const Line = memo(function Line({ points, colour, width, zIndex }: MapLine & { zIndex: number }): ReactNode {
  const coordinates = useMemo(() => points.map(toCoordinate), [points]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={colour}
      strokeWidth={width}
      zIndex={zIndex}
      lineCap="round"
      lineJoin="round"
    />
  );
});
