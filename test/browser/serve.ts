import { exportWebBuild } from "../../dev/commands/exportWebBuild";
import { announce } from "../../dev/commands/launch";
import { sampleSource } from "../../dev/sample/sampleSource";
import { exportedFrontEnd } from "../../dev/server/frontEnds";
import { startStandInServer } from "../../dev/server/startStandInServer";

void Promise.all([sampleSource(), exportWebBuild("test")])
  .then(([source, build]) => startStandInServer({ source, port: 0, frontEnd: exportedFrontEnd(build) }))
  .then(announce);
