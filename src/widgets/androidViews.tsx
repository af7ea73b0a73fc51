import type { ReactElement } from "react";
import { PixelRatio } from "react-native";
import {
  type ClickActionProps,
  FlexWidget,
  type FlexWidgetStyle,
  SvgWidget,
  TextWidget,
  type WidgetRepresentation,
} from "react-native-android-widget";
import { linkUrl } from "@/domain/links";
import type { Size } from "@/domain/map/camera";
import type { Scheme } from "@/domain/pro/appearance";
import { SMALLEST_WIDGET } from "@/domain/widgets/picture/metrics";
import type { BoxStyle, Tap, WidgetPart } from "@/domain/widgets/picture/parts";
import { widgetPicture } from "@/domain/widgets/picture/widgetPicture";
import { FONTS } from "@/theme/metrics";
import { widgetPaint } from "@/theme/widgetPaint";
import type { WidgetFrame } from "./refreshWidget";

/** Any larger, and a widget of the usual size would have room for little but its title. */
const LARGEST_SCALE = 1.3;

/** Both of a widget's faces, for Android to choose between as the phone turns dark or light. */
export function androidViews({ content, appearanceIn }: WidgetFrame, { width, height }: Size): WidgetRepresentation {
  // Larger text enlarges the whole picture, so that nothing is clipped.
  const room = Math.min(width / SMALLEST_WIDGET.width, height / SMALLEST_WIDGET.height);
  const scale = Math.min(PixelRatio.getFontScale(), LARGEST_SCALE, room);
  const size = { width: width / scale, height: height / scale };
  const face = (scheme: Scheme): ReactElement =>
    toView(widgetPicture(content, size, widgetPaint(appearanceIn(scheme))), scale, 0);
  return { light: face("light"), dark: face("dark") };
}

function toView(part: WidgetPart, scale: number, key: number): ReactElement {
  switch (part.type) {
    case "box":
      return (
        <FlexWidget key={key} style={toLinearLayout(part.style, scale)} {...(part.tap && toClick(part.tap))}>
          {part.children.map((child, index) => toView(child, scale, index))}
        </FlexWidget>
      );
    case "text":
      return (
        <TextWidget
          key={key}
          text={part.text}
          maxLines={1}
          truncate="END"
          allowFontScaling={false}
          style={{ fontSize: part.size * scale, fontFamily: FONTS[part.weight], color: part.colour }}
        />
      );
    case "glyph":
      return <SvgWidget key={key} svg={part.svg} style={{ width: part.width * scale, height: part.height * scale }} />;
  }
}

function toLinearLayout({ flex, gap = 0, ...rest }: BoxStyle, scale: number): FlexWidgetStyle {
  const scaled = Object.entries(rest).map(([name, value]) => [name, typeof value === "number" ? value * scale : value]);
  // A weight shares out only what is left over, so long text must not claim its own width first.
  return { ...Object.fromEntries(scaled), flexGap: gap * scale, ...(flex && { flex, width: 0 }) };
}

function toClick({ link, spokenLabel }: Tap): ClickActionProps {
  const click = link
    ? { clickAction: "OPEN_URI", clickActionData: { uri: linkUrl(link) } }
    : { clickAction: "REFRESH" };
  return { ...click, accessibilityLabel: spokenLabel };
}
