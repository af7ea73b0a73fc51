import { type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import type { WidgetContent } from "@/domain/widgets/content";
import { CORNER_RADIUS, USUAL_WIDGET } from "@/domain/widgets/picture/metrics";
import type { Tap } from "@/domain/widgets/picture/parts";
import { widgetPicture } from "@/domain/widgets/picture/widgetPicture";
import { useSize } from "@/hooks/useSize";
import { MARGIN } from "@/theme/metrics";
import { themedStyles, useTheme } from "@/theme/theme";
import { widgetPaint } from "@/theme/widgetPaint";
import { Logo } from "../ui/Logo";
import { WidgetView } from "./WidgetView";

const ICON_SIZE = 46;

interface WidgetPreviewProps {
  content: WidgetContent;
  onTap?: (link: Tap["link"]) => void;
  hasDock?: boolean;
}

/** A widget as it will sit on a home screen, on a wallpaper in the rider's accent. */
export function WidgetPreview({ content, onTap, hasDock }: WidgetPreviewProps): ReactElement {
  const styles = useStyles();
  const paint = widgetPaint(useTheme());
  const [size, onLayout] = useSize();
  return (
    <View style={styles.screen}>
      <Wallpaper />
      <View style={styles.slot} onLayout={onLayout}>
        {size && (
          <WidgetView part={widgetPicture(content, { ...USUAL_WIDGET, width: size.width }, paint)} onTap={onTap} />
        )}
      </View>
      {hasDock && (
        <View style={styles.dock}>
          <Logo size={ICON_SIZE} />
          <View style={styles.icon} />
          <View style={styles.icon} />
          <View style={styles.icon} />
        </View>
      )}
    </View>
  );
}

function Wallpaper(): ReactElement {
  const { accent } = useTheme().colours;
  const sky = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={sky} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={accent} stopOpacity={0.22} />
            <Stop offset="1" stopColor={accent} stopOpacity={0.5} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${sky})`} />
        <Path d="M0 58C28 34 62 72 100 30V100H0z" fill={accent} opacity={0.2} />
        <Path d="M0 92C34 62 66 100 100 70V100H0z" fill={accent} opacity={0.25} />
      </Svg>
    </View>
  );
}

const COLUMN = { width: "100%", maxWidth: USUAL_WIDGET.width } as const;

const useStyles = themedStyles(({ colours, shadows }) => ({
  screen: { alignItems: "center", gap: 18, padding: MARGIN, borderRadius: CORNER_RADIUS + 8, overflow: "hidden" },
  slot: {
    ...COLUMN,
    height: USUAL_WIDGET.height,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colours.card,
    boxShadow: shadows.floating,
  },
  dock: { ...COLUMN, flexDirection: "row", justifyContent: "space-around", paddingBottom: 4 },
  icon: { width: ICON_SIZE, height: ICON_SIZE, borderRadius: 11, opacity: 0.4, backgroundColor: colours.card },
}));
