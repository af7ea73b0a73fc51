import { Paths } from "expo-file-system";
import { requireOptionalNativeModule } from "expo-modules-core";
import { type DataMallAccess, SHARED_FILE_FORMAT, sharedFile } from "@/domain/widgets/sharedFile";
import { createAppGroupStore } from "@/services/widgets/appGroupStore";
import type { HomeWidgets } from "@/services/widgets/HomeWidgets";
import { writeIfChanged } from "@/services/widgets/widgetRecords";
import { widgetPaint } from "@/theme/widgetPaint";

/** modules/widget-centre. */
interface WidgetCentre {
  reload(): void;
}

export function createIosWidgets(dataMall: DataMallAccess): HomeWidgets {
  return {
    offer: null,
    async publish(brief) {
      // Tiba has one App Group. Expo Go has neither that nor the module.
      const [appGroup] = Object.values(Paths.appleSharedContainers);
      const centre = requireOptionalNativeModule<WidgetCentre>("WidgetCentre");
      if (!appGroup || !centre) return;

      const file = sharedFile(brief, dataMall, widgetPaint);
      if (await writeIfChanged(createAppGroupStore(appGroup), SHARED_FILE_FORMAT, file)) centre.reload();
    },
  };
}
