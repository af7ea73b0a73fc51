import type { ReactElement } from "react";
import { Image, useWindowDimensions, View } from "react-native";
import { MAP_STYLE_NAMES, MAP_STYLES, type MapStyle } from "@/domain/map/mapStyle";
import { useMapThumbnail } from "@/hooks/useMapArt";
import { useMapStyle, useSetting } from "@/hooks/useSettings";
import { RADIUS } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** In points, at the usual text size: the least screen on which four names fit side by side. */
const WIDTH_FOR_FOUR = 300;

export function MapStylePicker({ columns }: { columns: 2 | 4 }): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const share = 100 / (width / fontScale < WIDTH_FOR_FOUR ? 2 : columns);
  return (
    <View role="radiogroup" aria-label="Map style" style={styles.grid}>
      {MAP_STYLES.map((style) => (
        <View key={style} style={[styles.cell, { minWidth: `${share}%` }]}>
          <StyleOption style={style} />
        </View>
      ))}
    </View>
  );
}

function StyleOption({ style }: { style: MapStyle }): ReactElement {
  const styles = useStyles();
  const thumbnail = useMapThumbnail(style);
  const [, choose] = useSetting("mapStyle");
  const isShown = useMapStyle() === style;
  return (
    <Touchable
      role="radio"
      aria-label={MAP_STYLE_NAMES[style]}
      aria-checked={isShown}
      onPress={() => choose(style)}
      style={styles.option}
    >
      <View style={[styles.frame, isShown && styles.shown]}>
        <View style={styles.thumbnail}>
          {thumbnail && <Image source={thumbnail} aria-hidden style={styles.image} />}
        </View>
        {isShown && (
          <View style={styles.tick}>
            <Icon name="checkmark" size={16} colour="onAccent" />
          </View>
        )}
      </View>
      <Text variant="label" colour={isShown ? "accent" : "text"} centred>
        {MAP_STYLE_NAMES[style]}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 12, marginHorizontal: -4 },
  cell: { flexGrow: 1, maxWidth: "50%", paddingHorizontal: 2 },
  option: { gap: 4 },
  frame: { padding: 2, borderWidth: 2, borderColor: "transparent", borderRadius: RADIUS.card + 4 },
  shown: { borderColor: colours.accent },
  thumbnail: {
    aspectRatio: 1,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colours.hairline,
    borderRadius: RADIUS.card,
    backgroundColor: colours.field,
  },
  image: { flex: 1 },
  tick: {
    position: "absolute",
    top: 8,
    right: 8,
    alignItems: "center",
    justifyContent: "center",
    width: 22,
    height: 22,
    borderRadius: RADIUS.round,
    backgroundColor: colours.accent,
  },
}));
