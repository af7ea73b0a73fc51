import { type ReactElement, useCallback, useMemo, useState } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { BoardRow } from "@/domain/arrivals/board";
import { isStopRemoved } from "@/domain/favourites/cardContent";
import { formatDistance } from "@/domain/geo";
import { type BusStop, type Direction, STOP_CODE } from "@/domain/network";
import { oppositeStop } from "@/domain/oppositeStop";
import { joinParts, unbroken } from "@/domain/text";
import { useCatalogue } from "@/hooks/useBusData";
import { useMetresTo } from "@/hooks/useLocation";
import { BottomSheet } from "../ui/BottomSheet";
import { EmptyState } from "../ui/EmptyState";
import { ScreenBody } from "../ui/Screen";
import { Text } from "../ui/Text";
import { StopActions } from "./StopActions";
import { StopBoard } from "./StopBoard";

const GAP_ABOVE_FULL_SHEET = 12;

/** Past this the heading fills a half-open sheet, so it opens in full. */
const LARGE_TEXT_SCALE = 1.4;

/** The height at which the sheet opens, in a screen of this height. */
export function openingHeight(screenHeight: number): number {
  return Math.round(screenHeight * 0.62);
}

export interface ServiceAtStop {
  serviceNo: string;
  stopCode: string;
  direction?: Direction;
}

export interface StopSheetLinks {
  onOpenService: (service: ServiceAtStop) => void;
  onFavourite: (stopCode: string) => void;
}

interface StopSheetProps extends StopSheetLinks {
  stopCode: string;
  screenHeight: number;
  isModal?: boolean;
  onOpenStop: (stopCode: string) => void;
  onClose: () => void;
  onBack?: () => void;
}

export function StopSheet(props: StopSheetProps): ReactElement {
  const { stopCode, screenHeight, isModal, onOpenService, onFavourite, onOpenStop, onClose, onBack } = props;
  const { top } = useSafeAreaInsets();
  const [level, setLevel] = useState(PixelRatio.getFontScale() > LARGE_TEXT_SCALE ? 1 : 0);
  const [showsHours, setShowsHours] = useState(false);

  const catalogue = useCatalogue();
  const stop = catalogue?.stopsByCode.get(stopCode);
  const isUnknown = !STOP_CODE.test(stopCode) || isStopRemoved(stopCode, catalogue);
  const opposite = useMemo(() => (stop && catalogue ? oppositeStop(stop, catalogue.stops) : null), [catalogue, stop]);
  const openRow = useCallback(
    ({ serviceNo, direction }: BoardRow) => onOpenService({ serviceNo, stopCode, direction: direction ?? undefined }),
    [onOpenService, stopCode],
  );

  return (
    <BottomSheet
      label={`Stop ${stopCode}`}
      heights={[openingHeight(screenHeight), screenHeight - top - GAP_ABOVE_FULL_SHEET]}
      level={level}
      onLevelChange={setLevel}
      onDismiss={onClose}
      onBack={onBack}
      isModal={isModal}
      header={isUnknown ? undefined : <StopHeading stopCode={stopCode} stop={stop} />}
    >
      {isUnknown ? (
        <ScreenBody>
          <EmptyState
            icon="help"
            title="Stop not found"
            message={`There is no stop ${stopCode} in your bus data. Check the code, or update the bus data in Settings.`}
          />
        </ScreenBody>
      ) : (
        <>
          <StopActions
            opposite={opposite}
            showsHours={showsHours}
            onShowHours={setShowsHours}
            onFavourite={() => onFavourite(stopCode)}
            onOpenStop={onOpenStop}
          />
          <StopBoard key={stopCode} stopCode={stopCode} showsHours={showsHours} onPressRow={openRow} />
        </>
      )}
    </BottomSheet>
  );
}

function StopHeading({ stopCode, stop }: { stopCode: string; stop: BusStop | undefined }): ReactElement {
  const metres = useMetresTo(stop);
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading">
        {stop?.name ?? "Bus stop"}
      </Text>
      <Text variant="caption" colour="muted">
        {joinParts([stopCode, stop?.road, metres !== null && unbroken(formatDistance(metres))])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 3 },
});
