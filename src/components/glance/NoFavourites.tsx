import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { isWithin, nearest, SERVICE_AREA } from "@/domain/geo";
import { useCatalogue } from "@/hooks/useBusData";
import { useRiderLocation } from "@/hooks/useLocation";
import { NoBusData } from "../busData/NoBusData";
import { StopRow } from "../stop/StopRow";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ScreenBody } from "../ui/Screen";
import { SectionTitle } from "../ui/Section";

const NEAREST_SHOWN = 5;

interface NoFavouritesProps {
  onSearch: () => void;
  onOpenStop: (stopCode: string) => void;
}

export function NoFavourites({ onSearch, onOpenStop }: NoFavouritesProps): ReactElement {
  const stops = useCatalogue()?.stops;
  const { position } = useRiderLocation();
  const nearby = useMemo(
    () => (stops && position && isWithin(position, SERVICE_AREA) ? nearest(stops, position, NEAREST_SHOWN) : []),
    [position, stops],
  );

  if (stops?.length === 0) return <NoBusData />;
  return (
    <ScreenBody>
      <EmptyState
        icon="star"
        title="No favourites yet"
        message="Save the stops you use, and your next bus is here when you open Tiba."
      >
        <Button tone="primary" label="Add from map or search" onPress={onSearch} />
      </EmptyState>
      {nearby.length > 0 && (
        <View>
          <SectionTitle>Nearest stops</SectionTitle>
          {nearby.map(({ place, metres }) => (
            <StopRow key={place.code} stop={place} metres={metres} onPress={onOpenStop} />
          ))}
        </View>
      )}
    </ScreenBody>
  );
}
