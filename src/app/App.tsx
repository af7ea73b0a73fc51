import type { Store } from "@reduxjs/toolkit";
import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, useLayoutEffect, useState } from "react";
import { Provider as StoreProvider } from "react-redux";
import { Toasts } from "@/components/ui/Toasts";
import { withDeferredRender } from "@/components/ui/withDeferredRender";
import { ServicesContext } from "@/hooks/useServices";
import type { Services } from "@/services/Services";
import type { AppState } from "@/store/store";
import { initialiseApp } from "./initialiseApp";
import { Navigation } from "./Navigation";
import { createQueryClient } from "./queryClient";
import { ThemedRoot } from "./ThemedRoot";
import { ThemeProvider } from "./ThemeProvider";
import { Watchers } from "./Watchers";

/** The first screen's first frame needs neither. They mount together because a watcher can show a toast. */
const ToastsAndWatchers = withDeferredRender(function ToastsAndWatchers(): ReactElement {
  return (
    <ThemeProvider>
      <Toasts />
      <Watchers />
    </ThemeProvider>
  );
});

/** Draws nothing, and so leaves the splash screen up, until it can draw in the rider's own theme. */
export function App({ services }: { services: Services }): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const [store, setStore] = useState<Store<AppState> | null>(null);
  useLayoutEffect(() => void initialiseApp(services, queryClient).then(setStore), [queryClient, services]);

  if (!store) return null;
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <ThemedRoot>
            <Navigation />
            <ToastsAndWatchers />
          </ThemedRoot>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
