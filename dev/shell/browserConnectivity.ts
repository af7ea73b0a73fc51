import type { Connectivity } from "@/services/connectivity/Connectivity";

/**
 * Starts online whatever the browser says, since the page has just come from the stand-in server: a host with no
 * internet is not offline to the preview. From then on it follows the browser's offline switch.
 */
export function createBrowserConnectivity(): Connectivity {
  let isOnline = true;
  const listeners = new Set<(isOnline: boolean) => void>();
  for (const event of ["online", "offline"]) {
    window.addEventListener(event, () => {
      isOnline = event === "online";
      listeners.forEach((listener) => listener(isOnline));
    });
  }
  return {
    watch(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
  };
}
