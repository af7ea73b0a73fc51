import { type ReactElement, useEffect, useRef, useState } from "react";
import { StyleSheet, type TextInput, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MARGIN } from "@/theme/metrics";
import { SearchOutcome } from "../search/SearchOutcome";
import { layout } from "../ui/layout";
import { SearchField } from "../ui/SearchField";

/** The app's search, less its services. */
export function StopSearch({ onChoose }: { onChoose: (stopCode: string) => void }): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom;
  const [typed, setTyped] = useState("");
  const field = useRef<TextInput>(null);
  useEffect(() => field.current?.focus(), []);

  return (
    <View style={[layout.fill, { paddingBottom }]}>
      <View style={styles.field}>
        <SearchField ref={field} prompt="Stop name, code or road" value={typed} onChange={setTyped} />
      </View>
      <SearchOutcome typed={typed} onOpenStop={onChoose} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: MARGIN, paddingVertical: 4 },
});
