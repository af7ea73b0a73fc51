import { registerRootComponent } from "expo";
import { createElement } from "react";
import { type Preview, PreviewShell } from "./shell/PreviewShell";

const { createPreview }: { createPreview: () => Preview } = require("./shell/browserPreview");

const preview = createPreview();

registerRootComponent(() => createElement(PreviewShell, preview));
