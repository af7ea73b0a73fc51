import type { ReactElement } from "react";
import { useIsPro, useProStore } from "@/hooks/usePro";
import { LinkRow } from "../ui/Row";
import { Section } from "../ui/Section";
import { LOCKED } from "./AppearanceSection";

interface ProSectionProps {
  onUpgrade: () => void;
  onOpenWidgets: () => void;
}

export function ProSection({ onUpgrade, onOpenWidgets }: ProSectionProps): ReactElement {
  const isPro = useIsPro();
  const store = useProStore();
  return (
    <Section title="Tiba Pro">
      {!isPro && <LinkRow icon="sparkles-outline" label="Upgrade to Pro" onPress={onUpgrade} />}
      <LinkRow
        icon="grid-outline"
        label="Widgets"
        {...(!isPro && LOCKED)}
        onPress={isPro ? onOpenWidgets : onUpgrade}
      />
      <LinkRow
        icon="refresh-outline"
        label="Restore purchase"
        value={store.pending === "restore" ? "Checking…" : undefined}
        onPress={() => store.request("restore")}
      />
    </Section>
  );
}
