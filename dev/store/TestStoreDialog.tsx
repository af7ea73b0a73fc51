import { type ReactElement, useEffect, useState } from "react";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import type { TestStore } from "./testStore";

export function TestStoreDialog({ store }: { store: TestStore }): ReactElement | null {
  const [question, setQuestion] = useState<{ answer: (buys: boolean) => void } | null>(null);
  useEffect(() => store.confirmWith(() => new Promise((answer) => setQuestion({ answer }))), [store]);
  if (!question) return null;

  const answer = (buys: boolean): void => {
    setQuestion(null);
    question.answer(buys);
  };
  return (
    <ConfirmDialog
      title="Test store"
      message="Tiba Pro. This is a test purchase, and no money changes hands."
      confirm={{ label: "Buy", onPress: () => answer(true) }}
      cancel={{ label: "Cancel", onPress: () => answer(false) }}
    />
  );
}
