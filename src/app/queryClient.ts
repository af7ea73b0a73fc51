import { QueryClient } from "@tanstack/react-query";

/** Nothing is fetched or retried behind the app's back: polls and updates say when. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: false,
        staleTime: Infinity,
        // The database and the tiles are on the phone, and polls watch the network themselves.
        networkMode: "always",
        refetchOnWindowFocus: false,
        structuralSharing: false,
      },
    },
  });
}
