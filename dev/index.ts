import { registerRootComponent } from "expo";
import { createElement } from "react";
import { type Preview, PreviewShell } from "./shell/PreviewShell";

// Required, not imported: a browser cannot load the phone's libraries, nor a phone the browser's.
const { createPreview }: { createPreview: () => Preview } =
  process.env.EXPO_OS === "web" ? require("./shell/browserPreview") : require("./shell/phonePreview");

const preview = createPreview();

registerRootComponent(() => createElement(PreviewShell, preview));
