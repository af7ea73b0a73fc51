import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { Keyboard, View } from "react-native";
import { FavouriteEditor } from "@/components/editor/FavouriteEditor";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { layout } from "@/components/ui/layout";
import { Screen } from "@/components/ui/Screen";
import { NavBar } from "@/components/ui/TitleBar";
import type { StackProps } from "./routes";

export function FavouriteEditorScreen({ navigation, route: { params } }: StackProps<"FavouriteEditor">): ReactElement {
  const [isDirty, setIsDirty] = useState(false);
  const [isDone, setIsDone] = useState(false);
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isDone, ({ data }) => {
    Keyboard.dismiss();
    setHeldExit(data.action);
  });
  // In an effect, so that the guard above has been lifted first.
  useEffect(() => {
    if (isDone) navigation.popTo("Tabs", { screen: "Glance", params: {} });
  }, [isDone, navigation]);

  return (
    <View style={layout.fill}>
      <Screen aria-hidden={heldExit !== null}>
        <NavBar
          title={params.favouriteId ? "Edit favourite" : "New favourite"}
          exit="Cancel"
          onExit={navigation.goBack}
        />
        <FavouriteEditor {...params} onDirtyChange={setIsDirty} onDone={() => setIsDone(true)} />
      </Screen>
      {heldExit && (
        <ConfirmDialog
          title="Discard changes?"
          message="This favourite hasn’t been saved."
          confirm={{ label: "Discard", tone: "danger", onPress: () => navigation.dispatch(heldExit) }}
          cancel={{ label: "Keep editing", onPress: () => setHeldExit(null) }}
        />
      )}
    </View>
  );
}
