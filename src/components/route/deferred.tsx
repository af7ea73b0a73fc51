import { type FunctionComponent, memo, type ReactElement, useDeferredValue } from "react";

/** A component that is drawn just after the rest of the screen, so that a tap's timings never wait for it. */
export function deferred<Props extends object>(Component: FunctionComponent<Props>): FunctionComponent<Props> {
  const Settled = memo(Component);
  return function Deferred(props): ReactElement | null {
    const settled = useDeferredValue<Props | null>(props, null);
    return settled && <Settled {...settled} />;
  };
}
