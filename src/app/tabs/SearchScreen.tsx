import { type ReactElement, useEffect, useMemo, useRef, useState } from "react";
import { Keyboard, KeyboardAvoidingView, StyleSheet, type TextInput, View } from "react-native";
import type { ResultLinks } from "@/components/search/ResultList";
import { SearchOutcome } from "@/components/search/SearchOutcome";
import { layout } from "@/components/ui/layout";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { TitleBar } from "@/components/ui/TitleBar";
import { useLocationRequest } from "@/hooks/useLocation";
import { MARGIN } from "@/theme/metrics";
import type { TabProps } from "../routes";

export function SearchScreen({ navigation, route }: TabProps<"Search">): ReactElement {
  // A link can make this the first screen, and its nearby stops are the map's.
  useLocationRequest();
  const [typed, setTyped] = useState("");

  const field = useRef<TextInput>(null);
  const shouldFocus = route.params?.shouldFocus;
  useEffect(() => {
    if (!shouldFocus) return undefined;
    // A frame later, as a field cannot take focus until its tab is on screen.
    const frame = requestAnimationFrame(() => {
      field.current?.focus();
      navigation.setParams({ shouldFocus: undefined });
    });
    return () => cancelAnimationFrame(frame);
  }, [navigation, shouldFocus]);
  useEffect(() => navigation.addListener("blur", () => Keyboard.dismiss()), [navigation]);

  const links = useMemo(
    (): ResultLinks => ({
      onOpenStop: (stopCode) => navigation.navigate("Map", { stopCode, isFromSearch: true }),
      onOpenService: (serviceNo) => navigation.navigate("Service", { serviceNo }),
    }),
    [navigation],
  );

  return (
    <Screen>
      <TitleBar title="Search" />
      <View style={styles.field}>
        <SearchField ref={field} value={typed} onChange={setTyped} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <SearchOutcome typed={typed} {...links} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: MARGIN, paddingTop: 4, paddingBottom: 8 },
});
