// `npm run data`: builds the database and full tile packs that a release bundles, and the zip to publish.
import path from "node:path";
import { resolveSource } from "../../dev/sample/sampleSource";
import { oldestAndNewest } from "../dataset/builtDataset";
import { writePhoneDatabase } from "../dataset/phoneDatabase";
import { publishZip } from "../dataset/publishZip";
import { describeLineQuality } from "../lines/lineQuality";
import { PROJECT_ROOT } from "../paths";
import { describeSource } from "../source/sourceFolder";
import { writePhonePacks } from "../tiles/phonePacks";
import { runCommand } from "./runCommand";

runCommand(async () => {
  const source = await resolveSource();
  console.log(`Source: ${describeSource(source)}`);

  const [oldest, newest] = await oldestAndNewest(source);
  for (const { version, lineQuality } of new Set([oldest, newest])) {
    console.log(`${version.datasetDate}: ${version.stopCount} stops, ${version.serviceCount} services`);
    for (const line of describeLineQuality(lineQuality)) console.log(`  ${line}`);
  }

  const zip = await publishZip(source, newest.zipFile, path.join(PROJECT_ROOT, "build"));
  console.log(`Dataset zip: ${path.relative(PROJECT_ROOT, zip)}`);

  // The sample's invented stop codes must never be sent to LTA, so a phone build gets none of it.
  const realSource = source.isSample ? null : source;
  await writePhoneDatabase(realSource && newest);
  console.log(`Bundled database: ${realSource ? newest.version.datasetDate : "empty"}`);
  await writePhonePacks(realSource, "full");
});
