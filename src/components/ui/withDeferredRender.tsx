import { type FunctionComponent, memo, type ReactElement, useDeferredValue } from "react";

/** Renders `Component` at transition priority, so that the rest of an update is painted without waiting for it. */
export function withDeferredRender<Props extends object>(
  Component: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const MemoisedComponent = memo(Component);
  return function DeferredComponent(props): ReactElement | null {
    const deferredProps = useDeferredValue<Props | null>(props, null);
    return deferredProps && <MemoisedComponent {...deferredProps} />;
  };
}
