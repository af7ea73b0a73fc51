import type { ReactElement } from "react";
import { REQUIRES_PRO } from "@/domain/widgets/messages";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ScreenBody } from "../ui/Screen";
import { ExampleWidget } from "./ExampleWidget";

export function LockedWidgets({ onUpgrade }: { onUpgrade: () => void }): ReactElement {
  return (
    <ScreenBody>
      <ExampleWidget />
      <EmptyState icon="lock-closed-outline" title={REQUIRES_PRO.title} message={REQUIRES_PRO.detail}>
        <Button tone="primary" icon="sparkles" label="Upgrade to Pro" onPress={onUpgrade} />
      </EmptyState>
    </ScreenBody>
  );
}
