import Constants from "expo-constants";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Credits } from "@/components/settings/Credits";
import { Logo } from "@/components/ui/Logo";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { NavBar } from "@/components/ui/TitleBar";
import type { StackProps } from "./routes";

export function AboutScreen({ navigation }: StackProps<"About">): ReactElement {
  return (
    <Screen>
      <NavBar title="About" onExit={navigation.goBack} />
      <ScreenBody>
        <View style={styles.masthead}>
          <Logo size={76} />
          <Text variant="title">Tiba</Text>
          <Text variant="label" colour="muted" centred>
            {`Malay for “arrive” · Version ${Constants.expoConfig?.version}`}
          </Text>
        </View>
        <Credits />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  masthead: { alignItems: "center", gap: 6, paddingVertical: 8 },
});
