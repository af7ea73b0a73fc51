import type { ReactElement } from "react";
import { EmptyState } from "../ui/EmptyState";
import { ScreenBody } from "../ui/Screen";
import { DataUpdater } from "./DataUpdater";

export function NoBusData(): ReactElement {
  return (
    <ScreenBody>
      <EmptyState
        icon="cloud-download-outline"
        title="No bus data yet"
        message="Download Singapore’s stops and routes to get started."
      >
        <DataUpdater />
      </EmptyState>
    </ScreenBody>
  );
}
