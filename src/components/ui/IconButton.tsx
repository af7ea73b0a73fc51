import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import type { ColourName } from "@/theme/palette";
import { Icon, type IconName } from "./Icon";
import { useSurfaces } from "./surfaces";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  label: string;
  colour?: ColourName;
  /** On a disc of its own, for use over a map. */
  floating?: boolean;
}

export function IconButton({ icon, label, colour, floating, style, ...rest }: IconButtonProps): ReactElement {
  const surfaces = useSurfaces();
  return (
    <Touchable aria-label={label} style={[floating && surfaces.floating, styles.button, style]} {...rest}>
      <Icon name={icon} size={floating ? 22 : 24} colour={colour} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.round,
    alignItems: "center",
    justifyContent: "center",
  },
});
