import { useEffect } from "react";
import { joinParts } from "@/domain/text";
import type { StoredRecord } from "@/store/storedRecord";
import { showToast } from "./toast";
import { useAppDispatch } from "./useStore";

/** Tells the rider, once, if what they had stored did not open whole. */
export function useStorageReport(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const message = dispatch((_, __, { favourites, settings }) =>
      joinParts(
        [describeProblem(favourites.condition, "favourites"), describeProblem(settings.condition, "settings")],
        " ",
      ),
    );
    if (message) showToast({ kind: "error", message });
  }, [dispatch]);
}

function describeProblem(condition: StoredRecord<unknown>["condition"], name: string): string | null {
  if (condition === "repaired") return `Some saved ${name} were damaged and have been set aside.`;
  return condition === "locked" ? `Your ${name} couldn’t be opened and are untouched. Restart or update Tiba.` : null;
}
