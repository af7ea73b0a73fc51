import { sampleSource } from "../../dev/sample/sampleSource";
import { oldestAndNewest } from "../../tools/dataset/builtDataset";
import { findRealSource } from "../../tools/source/sourceFolder";

const realSource = findRealSource();

void Promise.all([sampleSource().then(oldestAndNewest), realSource && oldestAndNewest(realSource)]);
