// Runs after `npm ci`, and makes the generated files that tsc and `expo export` need.
import { newestDataset } from "../dataset/builtDataset";
import { writePhoneDatabase } from "../dataset/phoneDatabase";
import { describeSource, findRealSource } from "../source/sourceFolder";
import { writePhonePacks } from "../tiles/phonePacks";
import { runCommand } from "./runCommand";

runCommand(async () => {
  const source = findRealSource();
  console.log(
    source
      ? `Source: ${describeSource(source)}`
      : 'Source: none, so a phone build will have no bus data or map. "npm run data:fetch" downloads them.',
  );
  await writePhoneDatabase(source && (await newestDataset(source)));
  await writePhonePacks(source, "overview");
});
