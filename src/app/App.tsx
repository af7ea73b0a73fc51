import type { Store } from "@reduxjs/toolkit";
import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, useEffect, useState } from "react";
import { Provider as StoreProvider } from "react-redux";
import { Toasts } from "@/components/ui/Toasts";
import { ServicesContext } from "@/hooks/useServices";
import type { Services } from "@/services/Services";
import { type AppState, openStore } from "@/store/store";
import { loadFonts } from "./fonts";
import { Navigation } from "./Navigation";
import { createQueryClient } from "./queryClient";
import { ThemedRoot } from "./ThemedRoot";
import { Watchers } from "./Watchers";

/** Draws nothing, and so leaves the splash screen up, until it can draw in the rider's own theme. */
export function App({ services }: { services: Services }): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const [store, setStore] = useState<Store<AppState> | null>(null);
  useEffect(() => {
    void Promise.all([loadFonts(), openStore(services)]).then(([, opened]) => setStore(opened));
  }, [services]);

  if (!store) return null;
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <ThemedRoot>
            <Navigation />
            <Toasts />
            <Watchers />
          </ThemedRoot>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
