import { memo, type ReactElement } from "react";
import { View } from "react-native";
import type { FoundService } from "@/domain/search/findServices";
import { describeEnds } from "@/domain/search/wording";
import { RADIUS } from "@/theme/metrics";
import { operatorColour } from "@/theme/palette";
import { themedStyles, useTheme } from "@/theme/theme";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { useSurfaces } from "../ui/surfaces";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { Highlighted } from "./Highlighted";

interface ServiceResultProps extends FoundService {
  onPress: (serviceNo: string) => void;
}

export const ServiceResult = memo(function ServiceResult(props: ServiceResultProps): ReactElement {
  const { service, highlights, onPress } = props;
  const styles = useStyles();
  const surfaces = useSurfaces();
  const backgroundColor = operatorColour(service.operator, useTheme().scheme);
  const { from, onward } = describeEnds(service);
  return (
    <Touchable
      aria-label={`Service ${service.serviceNo}, ${from} ${onward}`}
      onPress={() => onPress(service.serviceNo)}
      style={[styles.row, surfaces.ruledBelow]}
    >
      <View style={[layout.wrappingRow, styles.content]}>
        <View style={styles.plate}>
          <View style={[styles.dot, { backgroundColor }]} />
          <Text variant="headline" weight="regular">
            <Highlighted segments={highlights} variant="headline" />
          </Text>
        </View>
        <View style={styles.ends}>
          <Text>{from}</Text>
          <Text variant="label" weight="regular" colour="muted">
            {onward}
          </Text>
        </View>
      </View>
      <Icon name="chevron-forward" size={18} colour="muted" />
    </Touchable>
  );
});

const useStyles = themedStyles(({ colours }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
  content: { flex: 1, columnGap: 12 },
  plate: {
    flexDirection: "row",
    alignItems: "center",
    gap: 7,
    minWidth: 84,
    minHeight: 42,
    paddingHorizontal: 10,
    borderRadius: RADIUS.field,
    backgroundColor: colours.field,
  },
  dot: { width: 10, height: 10, borderRadius: RADIUS.round },
  ends: { flexGrow: 1, flexBasis: 160, gap: 1 },
}));
