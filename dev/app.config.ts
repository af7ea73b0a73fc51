import path from "node:path";
import { type ConfigContext, type ExpoConfig, getConfig } from "expo/config";

/** The app's own identity, with no plugins: the dev entry runs in a browser or inside a debug build of the app. */
export default function devConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp } = getConfig(path.dirname(projectRoot), { skipPlugins: true });
  const { name, slug, scheme, version, userInterfaceStyle, extra } = exp;
  return {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    platforms: ["android", "ios", "web"],
    web: { favicon: "../assets/icons/favicon.png" },
    extra: { ...extra, preview: process.env.TIBA_PREVIEW },
  };
}
