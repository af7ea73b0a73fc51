import Constants from "expo-constants";
import * as z from "zod/mini";

const buildConfigSchema = z.object({ accountKey: z.string(), datasetUrl: z.string(), hasGoogleKey: z.boolean() });

/** What app.config.ts took from the environment when this app was built. */
export function readBuildConfig(): z.infer<typeof buildConfigSchema> {
  return buildConfigSchema.parse(Constants.expoConfig?.extra);
}
