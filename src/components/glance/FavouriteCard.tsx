import { memo, type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import type { Arrival } from "@/domain/arrivals/arrival";
import { cardContent, isStopRemoved, speakPlace } from "@/domain/favourites/cardContent";
import { getCardDeadlines } from "@/domain/favourites/cardDeadlines";
import type { Favourite } from "@/domain/favourites/favourite";
import { getFavouriteArrivals } from "@/domain/favourites/firstBuses";
import type { Feed } from "@/domain/feed/feed";
import { formatDistance } from "@/domain/geo";
import { joinParts, unbroken } from "@/domain/text";
import { useArrivals } from "@/hooks/useArrivals";
import { useCallsAt, useCatalogue } from "@/hooks/useBusData";
import { useIsNarrow } from "@/hooks/useDevice";
import { useMetresTo } from "@/hooks/useLocation";
import { useWording } from "@/hooks/useWording";
import { MARGIN } from "@/theme/metrics";
import { CountdownRing } from "../timings/CountdownRing";
import { AccentChip, CHIP_HEIGHT } from "../ui/Chip";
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

interface CardViewProps extends CardLinks {
  favourite: Favourite;
  feed: Feed<Arrival[]>;
  isRemoved: boolean;
}

/** Owns the polling, which restarts on every focus change, so that `CardView` renders only when its data changes. */
export const FavouriteCard = memo(function FavouriteCard({ isInView, ...props }: FavouriteCardProps): ReactElement {
  const { stopCode } = props.favourite;
  const isRemoved = isStopRemoved(stopCode, useCatalogue());
  const feed = useArrivals(stopCode, isInView && !isRemoved);
  return <CardView {...props} feed={feed} isRemoved={isRemoved} />;
});

const CardView = memo(function CardView(props: CardViewProps): ReactElement {
  const { favourite, feed, isRemoved, onOpenStop, onEdit } = props;
  const { label, stopCode, stopName, stopPosition, serviceNos } = favourite;
  const surfaces = useSurfaces();
  const isNarrow = useIsNarrow();
  const calls = useCallsAt(stopCode);
  const metres = useMetresTo(stopPosition);

  const arrivals = useMemo(() => getFavouriteArrivals(favourite, feed.answer?.value ?? []), [favourite, feed.answer]);
  const wording = useWording((now) => getCardDeadlines(arrivals, metres, now));
  const content = cardContent({ favourite, feed, arrivals, calls, metres }, wording);
  const edit = (): void => onEdit(favourite);
  const leaveChip = !isRemoved && content.leave !== null && <AccentChip icon="walk" label={content.leave} />;

  return (
    <Touchable
      aria-label={isRemoved ? `${speakPlace(favourite, metres)}. Stop removed` : content.spokenLabel}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={edit}
      onPress={isRemoved ? edit : () => onOpenStop(stopCode)}
      onLongPress={edit}
      style={[surfaces.card, styles.card]}
    >
      <View style={[styles.header, surfaces.ruledBelow]}>
        <View style={[layout.row, styles.title]}>
          <View style={[layout.wrappingRow, styles.label]}>
            <Text variant="headline" style={layout.shrink}>
              {label}
            </Text>
            {isNarrow && leaveChip}
          </View>
          {!isRemoved && <CountdownRing feed={feed} />}
        </View>
        <Text variant="caption" colour="muted">
          {joinParts([stopName, stopCode, metres !== null && unbroken(formatDistance(metres))])}
        </Text>
      </View>
      {isRemoved ? (
        <Notice icon="remove-circle-outline" title="Stop removed" details={["Buses no longer call here."]} />
      ) : (
        <CardTimings
          serviceNos={serviceNos}
          content={content}
          feed={feed}
          wording={wording}
          aside={!isNarrow && leaveChip}
        />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { padding: MARGIN, paddingTop: 10, gap: 12 },
  header: { gap: 1, paddingBottom: 12 },
  title: { minHeight: CHIP_HEIGHT },
  label: { flex: 1, justifyContent: "space-between" },
});
