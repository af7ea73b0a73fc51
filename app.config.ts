import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";
import brand from "./src/theme/brand.json";

const APP_ID = "sg.tiba.app";
const SPLASH_IMAGE = "./assets/icons/splash.png";
const ADAPTIVE_ICON = "./assets/icons/adaptive-icon.png";
const WIDGET_FONTS = ["500Medium", "600SemiBold", "700Bold"].map(
  (weight) => `./node_modules/@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
);

const config: ExpoConfig = {
  name: "Tiba",
  slug: "tiba",
  scheme: "tiba",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icons/icon.png",
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: ADAPTIVE_ICON, monochromeImage: ADAPTIVE_ICON, backgroundColor: brand.blue },
    blockedPermissions: [
      "SYSTEM_ALERT_WINDOW",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "VIBRATE",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      "expo-splash-screen",
      // Never white, so that a rider whose Tiba is dark on a light phone sees no flash.
      {
        image: SPLASH_IMAGE,
        imageWidth: 160,
        backgroundColor: brand.blue,
        dark: { image: SPLASH_IMAGE, backgroundColor: brand.night },
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Tiba uses your location to put the nearest stops and favourites first.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown. expo-location links CoreMotion regardless, and App Store Connect rejects a build without this.
        motionUsagePermission: "Tiba does not read your motion or fitness activity.",
      },
    ],
    // Its own backup rules would leave favourites behind when a rider changes phone.
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ["react-native-maps", { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY }],
    ["./plugins/withAndroidWidgets", { fonts: WIDGET_FONTS }],
    ["./plugins/withIosWidgets", { fonts: WIDGET_FONTS }],
  ],
  extra: {
    accountKey: process.env.DATAMALL_ACCOUNT_KEY ?? "",
    datasetUrl: process.env.TIBA_DATASET_URL ?? "",
    hasGoogleKey: Boolean(process.env.GOOGLE_MAPS_ANDROID_KEY),
  },
};

export default config;
