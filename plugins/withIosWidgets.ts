// Expo compiles a plugin's own file and nothing that it imports, so this one stands alone.
import { createHash } from "node:crypto";
import { copyFileSync, mkdirSync, readdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import plist from "@expo/plist";
import type { ExpoConfig } from "expo/config";
import {
  type ConfigPlugin,
  IOSConfig,
  withEntitlementsPlist,
  withXcodeProject,
  type XcodeProject,
} from "expo/config-plugins";

const TARGET = "TibaWidgets";
const SOURCE_FOLDER = "plugins/widgetExtension";
const INFO_FILE = `${TARGET}-Info.plist`;
const ENTITLEMENTS_FILE = `${TARGET}.entitlements`;
const APP_GROUPS = "com.apple.security.application-groups";
const ID_LENGTH = 24;

/** The first release in which a widget can hold a button. */
const DEPLOYMENT_TARGET = "17.0";

const appGroupOf = (config: ExpoConfig): string => `group.${config.ios?.bundleIdentifier}`;
const extensionIdOf = (config: ExpoConfig): string => `${config.ios?.bundleIdentifier}.widgets`;

/** Adds the WidgetKit extension, and the App Group through which the app feeds it. */
const withIosWidgets: ConfigPlugin<{ fonts: string[] }> = (config, { fonts }) => {
  const withGroup = withEntitlementsPlist(config, (mod) => {
    mod.modResults[APP_GROUPS] = [appGroupOf(mod)];
    return mod;
  });
  return withXcodeProject(withGroup, (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const sources = readdirSync(path.join(projectRoot, SOURCE_FOLDER)).filter((name) => name.endsWith(".swift"));
    const folder = path.join(platformProjectRoot, TARGET);
    mkdirSync(folder, { recursive: true });
    for (const file of [...sources.map((name) => path.join(SOURCE_FOLDER, name)), ...fonts]) {
      copyFileSync(path.join(projectRoot, file), path.join(folder, path.basename(file)));
    }

    const fontNames = fonts.map((font) => path.basename(font));
    writePropertyLists(folder, appGroupOf(mod), fontNames);
    const project: XcodeProject = mod.modResults;
    const configurationList = findConfigurationList(project) ?? addTarget(project, sources, fontNames);
    for (const [, build] of IOSConfig.XcodeUtils.getBuildConfigurationsForListId(project, configurationList)) {
      Object.assign(build.buildSettings, buildSettings(mod));
    }
    return mod;
  });
};

function writePropertyLists(folder: string, appGroup: string, fontNames: string[]): void {
  const info = {
    NSExtension: { NSExtensionPointIdentifier: "com.apple.widgetkit-extension" },
    // The same transport rule as the app's.
    NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    UIAppFonts: fontNames,
    TibaAppGroup: appGroup,
  };
  writeFileSync(path.join(folder, INFO_FILE), plist.build(info));
  writeFileSync(path.join(folder, ENTITLEMENTS_FILE), plist.build({ [APP_GROUPS]: [appGroup] }));
}

function findConfigurationList(project: XcodeProject): string | undefined {
  const targets = IOSConfig.Target.getNativeTargets(project).map(([, target]) => target);
  return targets.find(({ name }) => IOSConfig.XcodeUtils.unquote(name) === TARGET)?.buildConfigurationList;
}

/** Adds the target, embedded in the app, and gives the id of its configuration list. */
function addTarget(project: XcodeProject, sources: string[], fontNames: string[]): string {
  // Ids are otherwise random, and no two prebuilds would give the same project.
  let idsMade = 0;
  project.generateUuid = (): string =>
    createHash("sha256").update(`${TARGET}/${idsMade++}`).digest("hex").slice(0, ID_LENGTH).toUpperCase();

  // The app is made to depend on a new target only where these sections exist.
  project.hash.project.objects.PBXTargetDependency ??= {};
  project.hash.project.objects.PBXContainerItemProxy ??= {};
  const { uuid, pbxNativeTarget } = project.addTarget(TARGET, "app_extension");

  project.addBuildPhase(sources, "PBXSourcesBuildPhase", "Sources", uuid);
  project.addBuildPhase([], "PBXFrameworksBuildPhase", "Frameworks", uuid);
  project.addBuildPhase(fontNames, "PBXResourcesBuildPhase", "Resources", uuid);
  const group = project.addPbxGroup([...sources, ...fontNames, INFO_FILE, ENTITLEMENTS_FILE], TARGET, TARGET);
  project.addToPbxGroup(group.uuid, project.getFirstProject().firstProject.mainGroup);
  return pbxNativeTarget.buildConfigurationList;
}

function buildSettings(config: ExpoConfig): Record<string, string> {
  return {
    APPLICATION_EXTENSION_API_ONLY: "YES",
    CODE_SIGN_ENTITLEMENTS: `${TARGET}/${ENTITLEMENTS_FILE}`,
    CURRENT_PROJECT_VERSION: IOSConfig.Version.getBuildNumber(config),
    GENERATE_INFOPLIST_FILE: "YES",
    INFOPLIST_KEY_CFBundleDisplayName: `"${config.name}"`,
    IPHONEOS_DEPLOYMENT_TARGET: DEPLOYMENT_TARGET,
    MARKETING_VERSION: IOSConfig.Version.getVersion(config),
    PRODUCT_BUNDLE_IDENTIFIER: `"${extensionIdOf(config)}"`,
    SWIFT_VERSION: "5.0",
    TARGETED_DEVICE_FAMILY: '"1,2"',
  };
}

export default withIosWidgets;
