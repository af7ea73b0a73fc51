import { type ConfigPlugin, withPlugins } from "expo/config-plugins";
import type { ResourcePath, Widget } from "react-native-android-widget";
import kinds from "../src/domain/widgets/kinds.json";

/** The shortest period that Android allows. */
const UPDATE_PERIOD = 30 * 60 * 1000;

const WIDGETS = Object.entries(kinds).map(([kind, { androidName, label, description }]): Widget => ({
  name: androidName,
  label,
  description,
  previewImage: `./assets/widgets/${kind}.png`,
  minWidth: "180dp",
  minHeight: "110dp",
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: "horizontal|vertical",
  updatePeriodMillis: UPDATE_PERIOD,
}));

const withAndroidWidgets: ConfigPlugin<{ fonts: ResourcePath[] }> = (config, { fonts }) =>
  withPlugins(config, [["react-native-android-widget", { fonts, widgets: WIDGETS }]]);

export default withAndroidWidgets;
