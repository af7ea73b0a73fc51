import { type ReactElement, useEffect, useRef, useState } from "react";
import { FlatList, StyleSheet, type TextInput, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSearch } from "@/hooks/useSearch";
import { MARGIN } from "@/theme/metrics";
import { StopRow } from "../stop/StopRow";
import { EmptyState } from "../ui/EmptyState";
import { SearchField } from "../ui/SearchField";

/** The app's search, less its services. */
export function StopSearch({ onChoose }: { onChoose: (stopCode: string) => void }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [typed, setTyped] = useState("");
  const results = useSearch(typed);
  const field = useRef<TextInput>(null);
  useEffect(() => field.current?.focus(), []);

  return (
    <>
      <View style={styles.field}>
        <SearchField ref={field} prompt="Stop name, code or road" value={typed} onChange={setTyped} />
      </View>
      <FlatList
        key={results?.query}
        data={results?.stops}
        keyExtractor={({ stop }) => stop.code}
        renderItem={({ item }) => <StopRow {...item} onPress={onChoose} />}
        ListEmptyComponent={results && NoStopsFound}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={{ paddingHorizontal: MARGIN, paddingBottom: bottom + MARGIN }}
      />
    </>
  );
}

function NoStopsFound(): ReactElement {
  return (
    <View role="status" aria-live="polite">
      <EmptyState
        icon="search"
        title="No stops found"
        message="Try a word or two of the stop’s name or road, or the 5-digit code on its sign."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: MARGIN, paddingVertical: 4 },
});
