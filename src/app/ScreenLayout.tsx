import { useIsFocused } from "@react-navigation/native";
import { QueryErrorResetBoundary } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ScreenBoundary, type ScreenLayoutProps } from "./ScreenBoundary";
import { ScreenClock } from "./ScreenClock";
import { ThemeProvider } from "./ThemeProvider";

/** Gives a screen its own theme provider, clock and error boundary. */
export function ScreenLayout({ navigation, children }: ScreenLayoutProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider isDeferred={!isFocused}>
      <QueryErrorResetBoundary>
        {({ reset }) => (
          <ScreenBoundary navigation={navigation} onRetry={reset}>
            <ScreenClock>{children}</ScreenClock>
          </ScreenBoundary>
        )}
      </QueryErrorResetBoundary>
    </ThemeProvider>
  );
}
