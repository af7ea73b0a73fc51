import { type ReactElement, useEffect, useRef, useState } from "react";
import { KeyboardAvoidingView, StyleSheet, type TextInput, View } from "react-native";
import { MARGIN } from "@/theme/metrics";
import { SearchOutcome } from "../search/SearchOutcome";
import { layout } from "../ui/layout";
import { SearchField } from "../ui/SearchField";

/** The app's search, less its services. */
export function StopSearch({ onChoose }: { onChoose: (stopCode: string) => void }): ReactElement {
  const [typed, setTyped] = useState("");
  const field = useRef<TextInput>(null);
  useEffect(() => field.current?.focus(), []);

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <View style={styles.field}>
        <SearchField ref={field} prompt="Stop name, code or road" value={typed} onChange={setTyped} />
      </View>
      <SearchOutcome typed={typed} onOpenStop={onChoose} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: MARGIN, paddingVertical: 4 },
});
