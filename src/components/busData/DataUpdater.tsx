import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { UpdateStage } from "@/domain/dataset/update";
import { useDataUpdate } from "@/hooks/useDataUpdate";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { Notice } from "../ui/Notice";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";
import { ChangeList } from "./ChangeList";

const STAGE_NAMES: Record<UpdateStage, string> = {
  downloading: "Downloading…",
  checking: "Checking…",
  installing: "Installing…",
};

/** The "Update bus data" button, which gives way to progress and then says what came of it. */
export function DataUpdater(): ReactElement {
  const { progress, result, isCancelled, start, cancel } = useDataUpdate();
  if (progress) {
    return (
      <View style={[layout.row, styles.running]}>
        <View style={[layout.fill, styles.stack]}>
          <Text variant="label">{STAGE_NAMES[progress.stage]}</Text>
          <ProgressBar label="Updating bus data" fraction={progress.fraction} />
        </View>
        <Button shape="link" label="Cancel" disabled={isCancelled} onPress={cancel} />
      </View>
    );
  }
  return (
    <View style={styles.stack}>
      {result?.kind === "failed" && (
        <Notice tone="danger" icon="alert-circle-outline" title="Couldn’t update" details={[result.message]} />
      )}
      {result?.kind === "upToDate" && (
        <Notice tone="accent" icon="checkmark-circle-outline" title="Bus data is already up to date" />
      )}
      {result?.kind === "updated" && <ChangeList changes={result.changes} />}
      <Button icon="cloud-download-outline" label="Update bus data" onPress={start} />
    </View>
  );
}

const styles = StyleSheet.create({
  running: { gap: 16, minHeight: 50 },
  stack: { gap: 8 },
});
