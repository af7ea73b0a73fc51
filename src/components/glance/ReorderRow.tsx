import { memo, type ReactElement, useEffect, useLayoutEffect } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { Favourite } from "@/domain/favourites/favourite";
import { joinParts } from "@/domain/text";
import type { FavouriteActions } from "@/hooks/useFavourites";
import { useMotion } from "@/hooks/useMotion";
import { useSize } from "@/hooks/useSize";
import { MARGIN, TOUCH_TARGET } from "@/theme/metrics";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { useSurfaces } from "../ui/surfaces";
import { Text } from "../ui/Text";

export const ROW_GAP = 10;

export interface Drag {
  from: number;
  to: number;
}

interface ReorderRowProps {
  favourite: Favourite;
  count: number;
  /** In the rider's hand, or this many rows from home to make way for the one that is. */
  place: "lifted" | number;
  actions: FavouriteActions;
  onDrag: (drag: Drag | null) => void;
  onEdit: (favourite: Favourite) => void;
}

export const ReorderRow = memo(function ReorderRow(props: ReorderRowProps): ReactElement {
  const { favourite, count, place, actions, onDrag, onEdit } = props;
  const { label, manualOrder: index } = favourite;
  const surfaces = useSurfaces();
  const [size, onLayout] = useSize();
  const pitch = (size?.height ?? 0) + ROW_GAP;
  const [translateY, slideTo] = useMotion(0);

  // A new order moves the row's home to where it already is.
  useLayoutEffect(() => translateY.setValue(0), [index, translateY]);
  useEffect(() => (place === "lifted" ? undefined : slideTo(place * pitch)), [pitch, place, slideTo]);

  const rowsMoved = (distance: number): number => Math.max(-index, Math.min(count - 1 - index, distance / pitch));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ translationY }) => {
      translateY.setValue(rowsMoved(translationY) * pitch);
      onDrag({ from: index, to: index + Math.round(rowsMoved(translationY)) });
    })
    .onEnd(({ translationY }) => {
      void actions.move(favourite, index + Math.round(rowsMoved(translationY))).then(() => onDrag(null));
    });

  return (
    <Animated.View
      onLayout={onLayout}
      style={[place === "lifted" ? [surfaces.floating, styles.lifted] : surfaces.card, { transform: [{ translateY }] }]}
    >
      <View style={layout.row}>
        <View style={styles.words}>
          <Text variant="headline" numberOfLines={1}>
            {label}
          </Text>
          <Text variant="caption" colour="muted" numberOfLines={1}>
            {joinParts([favourite.stopName, favourite.serviceNos.join(", ")])}
          </Text>
        </View>
        <GestureDetector gesture={drag}>
          <View collapsable={false} role="img" aria-label={`Drag to reorder ${label}`} style={styles.handle}>
            <Icon name="reorder-three" size={28} colour="muted" />
          </View>
        </GestureDetector>
      </View>
      <View style={[styles.buttons, surfaces.ruledAbove]}>
        <IconButton
          icon="arrow-up"
          label={`Move ${label} up`}
          disabled={index === 0}
          onPress={() => actions.move(favourite, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move ${label} down`}
          disabled={index === count - 1}
          onPress={() => actions.move(favourite, index + 1)}
        />
        <View style={layout.fill} />
        <IconButton icon="create-outline" label={`Change ${label}`} onPress={() => onEdit(favourite)} />
        <IconButton
          icon="trash-outline"
          colour="danger"
          label={`Delete ${label}`}
          onPress={() => actions.remove(favourite)}
        />
      </View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  lifted: { zIndex: 1 },
  words: { flex: 1, gap: 2, paddingLeft: MARGIN, paddingVertical: 10 },
  handle: { alignSelf: "stretch", alignItems: "center", justifyContent: "center", width: TOUCH_TARGET + 8 },
  buttons: { flexDirection: "row", paddingHorizontal: 4 },
});
