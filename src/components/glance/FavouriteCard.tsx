import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { cardContent, isStopRemoved, speakPlace } from "@/domain/favourites/cardContent";
import type { Favourite } from "@/domain/favourites/favourite";
import { arrivalsFor, leaveBy } from "@/domain/favourites/firstBuses";
import { formatDistance } from "@/domain/geo";
import { joinParts } from "@/domain/text";
import { useArrivals } from "@/hooks/useArrivals";
import { useCallsAt, useCatalogue } from "@/hooks/useBusData";
import { useMetresTo } from "@/hooks/useLocation";
import { useWording } from "@/hooks/useWording";
import { MARGIN } from "@/theme/metrics";
import { CountdownRing } from "../timings/CountdownRing";
import { layout } from "../ui/layout";
import { Notice } from "../ui/Notice";
import { useSurfaces } from "../ui/surfaces";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { CardTimings } from "./CardTimings";

const ACTIONS = [{ name: "edit", label: "Edit favourite" }];

export interface CardLinks {
  onOpenStop: (stopCode: string) => void;
  onEdit: (favourite: Favourite) => void;
}

interface FavouriteCardProps extends CardLinks {
  favourite: Favourite;
  /** Only cards in view ask for timings. */
  isInView: boolean;
}

export const FavouriteCard = memo(function FavouriteCard(props: FavouriteCardProps): ReactElement {
  const { favourite, isInView, onOpenStop, onEdit } = props;
  const { label, stopCode, stopName, stopPosition, serviceNos } = favourite;
  const surfaces = useSurfaces();
  const isRemoved = isStopRemoved(stopCode, useCatalogue());
  const feed = useArrivals(stopCode, isInView && !isRemoved);
  const calls = useCallsAt(stopCode);
  const metres = useMetresTo(stopPosition);

  const arrivals = arrivalsFor(favourite, feed.answer?.value ?? []);
  const wording = useWording(arrivals.flatMap((bus) => [bus.estimatedAt, leaveBy(bus, metres ?? 0)]));
  const content = cardContent({ favourite, feed, arrivals, calls, metres }, wording);
  const edit = (): void => onEdit(favourite);

  return (
    <Touchable
      aria-label={isRemoved ? `${speakPlace(favourite, metres)}. Stop removed` : content.spokenLabel}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={edit}
      onPress={isRemoved ? edit : () => onOpenStop(stopCode)}
      onLongPress={edit}
      style={[surfaces.card, styles.card]}
    >
      <View style={[layout.row, styles.header, surfaces.ruledBelow]}>
        <View style={styles.place}>
          <Text variant="headline">{label}</Text>
          <Text variant="caption" colour="muted">
            {joinParts([stopName, stopCode, metres !== null && formatDistance(metres)])}
          </Text>
        </View>
        {!isRemoved && <CountdownRing feed={feed} />}
      </View>
      {isRemoved ? (
        <Notice icon="remove-circle-outline" title="Stop removed" details={["Buses no longer call here."]} />
      ) : (
        <CardTimings serviceNos={serviceNos} content={content} feed={feed} wording={wording} />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { padding: MARGIN, gap: 12 },
  header: { paddingBottom: 12 },
  place: { flex: 1, gap: 2 },
});
