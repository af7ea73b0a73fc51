import type { ReactNode } from "react";
import type { Segment } from "@/domain/search/highlight";
import { Text, type TextProps } from "../ui/Text";

/** Goes inside a `Text` of the same variant, and sets what matched in bold. */
export function Highlighted({ segments, variant }: { segments: Segment[] } & Pick<TextProps, "variant">): ReactNode {
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} variant={variant} weight="bold">
        {text}
      </Text>
    ) : (
      text
    ),
  );
}
