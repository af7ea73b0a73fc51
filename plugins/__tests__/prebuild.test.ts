import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import plist from "@expo/plist";
import { AndroidConfig, IOSConfig } from "expo/config-plugins";
import { LINK_SCHEME } from "@/domain/links";
import kinds from "@/domain/widgets/kinds.json";
import { SMALLEST_WIDGET } from "@/domain/widgets/picture/metrics";
import { FONTS } from "@/theme/metrics";
import { dependencies } from "../../package.json";
import { PROJECT_ROOT } from "../../tools/paths";

const INPUTS = [
  ...["app.config.ts", "package.json", "plugins", "modules", "assets/icons", "assets/widgets"],
  ...["src/theme/brand.json", "src/domain/widgets/kinds.json"],
];
const FONT_FILES = [FONTS.medium, FONTS.semibold, FONTS.bold].map((name) => `${name}.ttf`);
const APP_GROUP = { "com.apple.security.application-groups": ["group.sg.tiba.app"] };
const PREBUILD_LIMIT = 180_000;

let root: string;
const at = (file) => path.join(root, file);
const read = (file) => fs.readFileSync(at(file), "utf8");

function run(script, ...args) {
  const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  return execFileSync(process.execPath, [at(`node_modules/expo/bin/${script}`), ...args], {
    cwd: root,
    env,
    stdio: "pipe",
  });
}

const prebuild = (...flags) => run("cli", "prebuild", "--no-install", ...flags);

function fingerprints() {
  return ["android", "ios"]
    .flatMap((folder) => fs.readdirSync(at(folder), { recursive: true }).map((file) => path.join(folder, file)))
    .filter((file) => fs.statSync(at(file)).isFile())
    .map(
      (file) =>
        `${file} ${createHash("sha256")
          .update(fs.readFileSync(at(file)))
          .digest("hex")}`,
    )
    .sort();
}

beforeAll(() => {
  root = fs.mkdtempSync(path.join(tmpdir(), "tiba-prebuild-"));
  for (const input of INPUTS) fs.cpSync(path.join(PROJECT_ROOT, input), at(input), { recursive: true });
  fs.symlinkSync(path.join(PROJECT_ROOT, "node_modules"), at("node_modules"), "junction");
  prebuild();
}, PREBUILD_LIMIT);

afterAll(() => fs.rmSync(root, { recursive: true }));

describe("the Android project", () => {
  const MAIN = "android/app/src/main";
  const readManifest = async (file) => (await AndroidConfig.Manifest.readAndroidManifestAsync(at(file))).manifest;
  const nameOf = ({ $ }) => $["android:name"].replace("android.permission.", "");

  it("has both widgets' receivers, closed to other apps", async () => {
    const [{ receiver }] = (await readManifest(`${MAIN}/AndroidManifest.xml`)).application;
    expect(receiver.map((entry) => [nameOf(entry), entry.$["android:exported"]])).toEqual([
      [".widget.GlanceWidget", "false"],
      [".widget.StopWidget", "false"],
    ]);
  });

  it.each(Object.values(kinds))("offers $label with a picture, resizable down to its smallest layout", (kind) => {
    const name = kind.androidName.toLowerCase();
    const attributes = [...read(`${MAIN}/res/xml/widgetprovider_${name}.xml`).matchAll(/android:(\w+)="(.*)"/g)];
    expect(Object.fromEntries(attributes.map((match) => match.slice(1)))).toMatchObject({
      minWidth: `${SMALLEST_WIDGET.width}dp`,
      minHeight: `${SMALLEST_WIDGET.height}dp`,
      resizeMode: "horizontal|vertical",
      updatePeriodMillis: "1800000",
      previewImage: `@drawable/${name}_preview`,
    });
    expect(fs.readdirSync(at(`${MAIN}/res/drawable`))).toContain(`${name}_preview.png`);
    expect(read(`${MAIN}/java/sg/tiba/app/widget/${kind.androidName}.java`)).toContain("extends RNWidgetProvider");
  });

  it("has the widgets' fonts and the link scheme", () => {
    expect(fs.readdirSync(at(`${MAIN}/assets/fonts`))).toEqual(FONT_FILES);
    expect(read(`${MAIN}/AndroidManifest.xml`)).toContain(`<data android:scheme="${LINK_SCHEME}"/>`);
  });

  it("asks, with its packages, for location and the network and nothing else", async () => {
    const packages = Object.keys(dependencies).map((name) => `node_modules/${name}/android/src/main`);
    const files = [MAIN, ...packages].map((folder) => `${folder}/AndroidManifest.xml`);
    const manifests = await Promise.all(files.filter((file) => fs.existsSync(at(file))).map(readManifest));
    const entries = manifests.flatMap((manifest) => manifest["uses-permission"] ?? []);
    const removed = entries.filter(({ $ }) => $["tools:node"] === "remove").map(nameOf);
    const granted = new Set(entries.map(nameOf).filter((name) => !removed.includes(name)));
    expect([...granted].sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "INTERNET",
    ]);
    // The secure store's own Gradle dependency brings these, for a prompt that Tiba never shows.
    expect(removed).toEqual(expect.arrayContaining(["USE_BIOMETRIC", "USE_FINGERPRINT"]));
  });
});

describe("the iOS project", () => {
  const readPlist = (file) => plist.parse(read(`ios/${file}`));
  let objects, app, extension;
  beforeAll(() => {
    const project = IOSConfig.XcodeUtils.getPbxproj(root);
    objects = Object.assign({}, ...Object.values(project.hash.project.objects));
    [app, extension] = IOSConfig.Target.getNativeTargets(project).map(([id, target]) => ({ id, ...target }));
  });
  const follow = (references) => references.map(({ value }) => objects[value]);
  const filesIn = (target, isa) =>
    follow(follow(target.buildPhases).find((phase) => phase.isa === isa).files).map((file) => file.fileRef_comment);

  it("builds the extension from every Swift source, with the fonts", () => {
    const sources = fs.readdirSync(at("plugins/widgetExtension"));
    expect(extension.productType).toBe('"com.apple.product-type.app-extension"');
    expect(filesIn(extension, "PBXSourcesBuildPhase")).toEqual(sources);
    expect(filesIn(extension, "PBXResourcesBuildPhase")).toEqual(FONT_FILES);
    expect(fs.readdirSync(at("ios/TibaWidgets"))).toEqual(expect.arrayContaining([...sources, ...FONT_FILES]));
    expect(filesIn(app, "PBXSourcesBuildPhase")).toEqual(["AppDelegate.swift"]);
  });

  it("embeds the extension in the app", () => {
    expect(follow(app.dependencies)).toMatchObject([{ target: extension.id }]);
    expect(filesIn(app, "PBXCopyFilesBuildPhase")).toEqual(["TibaWidgets.appex"]);
  });

  it.each(["Debug", "Release"])("makes it a widget in the app's group, at the app's version, in %s", (name) => {
    const builds = follow(objects[extension.buildConfigurationList].buildConfigurations);
    const { buildSettings } = builds.find((build) => build.name === name);
    const setting = (key) => IOSConfig.XcodeUtils.unquote(String(buildSettings[key]));
    expect(setting("PRODUCT_BUNDLE_IDENTIFIER")).toBe("sg.tiba.app.widgets");
    expect(setting("PRODUCT_NAME")).toBe("TibaWidgets");
    expect(readPlist("Tiba/Info.plist")).toMatchObject({
      CFBundleShortVersionString: setting("MARKETING_VERSION"),
      CFBundleVersion: setting("CURRENT_PROJECT_VERSION"),
    });
    expect(readPlist(setting("CODE_SIGN_ENTITLEMENTS"))).toEqual(APP_GROUP);
    expect(readPlist(setting("INFOPLIST_FILE"))).toMatchObject({
      NSExtension: { NSExtensionPointIdentifier: "com.apple.widgetkit-extension" },
      TibaAppGroup: "group.sg.tiba.app",
      UIAppFonts: FONT_FILES,
    });
  });

  it("gives the app the group, and the module that reloads widgets", () => {
    expect(readPlist("Tiba/Tiba.entitlements")).toEqual(APP_GROUP);
    const { modules } = JSON.parse(run("autolinking", "resolve", "--platform", "apple", "--json"));
    expect(modules.find(({ packageName }) => packageName === "widget-centre")).toMatchObject({
      modules: [{ class: "WidgetCentreModule" }],
    });
  });

  it("asks only for location while in use, in plain words, and has the link scheme", () => {
    const info = readPlist("Tiba/Info.plist");
    expect(Object.entries(info).filter(([key]) => /UsageDescription|BackgroundModes/.test(key))).toEqual([
      ["NSLocationWhenInUseUsageDescription", "Tiba uses your location to put the nearest stops and favourites first."],
      // Required of any binary that links CoreMotion, as expo-location does.
      ["NSMotionUsageDescription", "Tiba does not read your motion or fitness activity."],
    ]);
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(LINK_SCHEME);
  });
});

it.each([
  ["afresh", []],
  ["over the first", ["--no-clean"]],
])(
  "changes nothing when run again %s",
  (_, flags) => {
    const before = fingerprints();
    prebuild(...flags);
    expect(fingerprints()).toEqual(before);
  },
  PREBUILD_LIMIT,
);
