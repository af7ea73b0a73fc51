import { existsSync } from "node:fs";
import path from "node:path";
import { project } from "@/domain/map/mercator";
import { listDatasetDates } from "../../tools/dataset/builtDataset";
import { listsFolder, readLists } from "../../tools/dataset/ltaLists";
import { normalise } from "../../tools/dataset/normalise";
import { roadRank } from "../../tools/tiles/draw/transport";
import { boxCentredOn, distance, pointsPerMetre, resample } from "../../tools/tiles/geometry";
import { layOutLabels } from "../../tools/tiles/labels/layOutLabels";
import { openLayers } from "../../tools/tiles/layers/layers";
import { describeWithRealData, realSource } from "./realData";

// A fetched source folder has OneMap's tiles in place of layers.
const hasLayers = realSource && existsSync(path.join(realSource.path, "map/roads.geojson.gz"));
const describeWithLayers = hasLayers ? describeWithRealData : describe.skip;

describeWithLayers("the real map", () => {
  const layers = openLayers(realSource);
  const subjectsAt = (zoom) => new Set(layOutLabels(layers, zoom).all.map(({ label }) => label.subject));

  test("names the big towns in the whole-island view", () => {
    expect([...subjectsAt(10)]).toEqual(expect.arrayContaining(["Singapore", "Woodlands", "Tampines", "Ang Mo Kio"]));
  });

  test("marks every station at street level", () => {
    const subjects = subjectsAt(16);
    const stations = layers("rail")
      .all.map(({ properties }) => properties)
      .filter((rail) => rail.station_codes);
    expect(stations.length).toBeGreaterThan(100);
    expect(stations.filter(({ name }) => !subjects.has(name))).toEqual([]);
  });

  test("draws a road within 50 m of 99.5% of stops", () => {
    const { stops } = normalise(readLists(listsFolder(realSource, listDatasetDates(realSource).at(-1))));
    const reach = 50 * pointsPerMetre(0);
    const stranded = stops.filter((stop) => {
      const spot = project(stop, 0);
      return !["roads", "unmapped-roads"]
        .flatMap((layer) => layers(layer).within(boxCentredOn(spot, 2 * reach, 2 * reach)))
        .filter(({ properties }) => roadRank(properties))
        .some(({ paths }) => resample(paths[0], reach / 5).some((point) => distance(point, spot) < reach));
    });
    expect(stranded.length / stops.length).toBeLessThan(0.005);
  });
});
