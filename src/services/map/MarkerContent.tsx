import { memo, type ReactNode } from "react";

interface Props {
  look: string;
  children: ReactNode;
}

/** Keeps a marker's content as it is until its look changes, however often the marker moves. */
export const MarkerContent = memo(
  function MarkerContent({ children }: Props): ReactNode {
    return children;
  },
  (before, after) => before.look === after.look,
);
