import { type ReactElement, useEffect } from "react";
import { ProShowcase } from "@/components/pro/ProShowcase";
import { Button } from "@/components/ui/Button";
import { Footer } from "@/components/ui/Footer";
import { Notice } from "@/components/ui/Notice";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { NavBar } from "@/components/ui/TitleBar";
import { NO_STORE_MESSAGE, useIsPro, useProStore } from "@/hooks/usePro";
import type { StackProps } from "./routes";

export function UpgradeScreen({ navigation }: StackProps<"Upgrade">): ReactElement {
  const store = useProStore();
  const isPro = useIsPro();
  useEffect(() => {
    if (isPro) navigation.goBack();
  }, [isPro, navigation]);

  return (
    <Screen>
      <NavBar title="Tiba Pro" exit="Close" onExit={navigation.goBack} />
      <ScreenBody>
        <ProShowcase />
        <Text variant="label" weight="regular" colour="muted" centred>
          One purchase. No subscription.
        </Text>
      </ScreenBody>
      <Footer>
        {store.isAvailable ? (
          <>
            <Button
              tone="primary"
              icon="sparkles"
              label="Upgrade to Pro"
              isBusy={store.pending === "purchase"}
              onPress={() => store.request("purchase")}
            />
            <Button
              shape="link"
              label="Restore purchase"
              isBusy={store.pending === "restore"}
              onPress={() => store.request("restore")}
            />
          </>
        ) : (
          <Notice icon="information-circle-outline" title={NO_STORE_MESSAGE} />
        )}
      </Footer>
    </Screen>
  );
}
