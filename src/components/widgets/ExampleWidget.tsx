import type { ReactElement } from "react";
import { View } from "react-native";
import { exampleContent } from "@/domain/widgets/example";
import { useNow } from "@/hooks/useClock";
import { WidgetPreview } from "./WidgetPreview";

export function ExampleWidget(): ReactElement {
  return (
    <View accessible role="img" aria-label="Example of the Glance widget">
      <WidgetPreview content={exampleContent("glance", useNow())} />
    </View>
  );
}
