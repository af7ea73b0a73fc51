import { useQuery } from "@tanstack/react-query";
import type { ImageURISource } from "react-native";
import type { MapStyle } from "@/domain/map/mapStyle";
import type { MapCredit } from "@/domain/map/surface";
import { useServices } from "./useServices";

export function useMapCredit(style: MapStyle): MapCredit | undefined {
  const { map } = useServices();
  return useQuery({ queryKey: ["mapCredit", style], queryFn: () => map.getCredit(style) }).data;
}

export function useMapThumbnail(style: MapStyle): ImageURISource | null {
  const { map } = useServices();
  return useQuery({ queryKey: ["mapThumbnail", style], queryFn: () => map.getThumbnail(style) }).data ?? null;
}
