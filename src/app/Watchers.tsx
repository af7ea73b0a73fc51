import { useDeviceWatch } from "@/hooks/useDevice";
import { useFavouriteStopRefresh } from "@/hooks/useFavourites";
import { useLocationWatch } from "@/hooks/useLocation";
import { useRefreshOnResume } from "@/hooks/usePolling";
import { useProRecheck } from "@/hooks/usePro";
import { useStorageReport } from "@/hooks/useStorageReport";
import { useWidgetWatch } from "@/hooks/useWidgetWatch";

/** What runs for as long as the app does. A leaf, so that its renders cost the screens nothing. */
export function Watchers(): null {
  useDeviceWatch();
  useLocationWatch();
  useRefreshOnResume();
  useProRecheck();
  useFavouriteStopRefresh();
  useStorageReport();
  useWidgetWatch();
  return null;
}
