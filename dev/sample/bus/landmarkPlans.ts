import { SAMPLE_SERVICES as SERVICES, SAMPLE_STOPS, THREE_SERVICES } from "../landmarks";
import { pointAt } from "../plane/point";
import type { Waypoint } from "./findWay";
import type { Gazetteer } from "./gazetteer";
import { loop, trunk, type Plan } from "./plan";

/** The services that the landmarks name. */
export function landmarkPlans({ named, near }: Gazetteer): Plan[] {
  const at = (reference: string): Waypoint => near(pointAt(reference));
  const stop = (key: keyof typeof SAMPLE_STOPS): Waypoint => named(SAMPLE_STOPS[key].name);
  const [bedok, clementi] = [stop("bedokInterchange"), stop("clementiInterchange")];
  const [tampines, circus] = [stop("tampinesInterchange"), stop("calledTwice")];
  const [orchard, cityHall, busiest] = [stop("orchard"), stop("cityHall"), stop("busiest")];
  const sembawangEstates = [at("458,826"), at("455,812")];
  const toJohor = [stop("threeServices"), named("Johor Bahru Ter")];

  return [
    trunk(SERVICES.trunk, "SBST", [bedok, stop("removed"), cityHall, orchard, stop("added"), clementi]),
    { ...trunk(SERVICES.express, "SBST", [at("332,938"), at("314,932"), cityHall, orchard]), category: "EXPRESS" },
    trunk(SERVICES.splitLine, "SBST", [bedok, at("308,905"), cityHall, orchard, at("300,800"), clementi]),
    trunk(SERVICES.reversedLine, "GAS", [named("Pasir Ris Int"), at("320,940"), busiest, named("Kampong Bahru Ter")]),
    trunk(SERVICES.missingLine, "GAS", [named("Changi Village Int"), at("325,935"), named("Kampong Bahru Ter")]),
    trunk(SERVICES.skippedSequences, "GAS", [tampines, at("306,900"), busiest, named("HarbourFront Int")]),
    trunk(SERVICES.longest, "SBST", [
      ...[named("Hougang Int"), at("345,880"), at("325,900"), at("310,885"), busiest],
      ...[at("285,820"), at("283,785"), at("315,760"), at("350,745"), named("Jurong East Int")],
    ]),
    trunk(SERVICES.bothWaysAtOneStop, "GAS", [named("Punggol Int"), at("370,885"), circus, named("Ang Mo Kio Int")]),
    { ...trunk(SERVICES.distanceNotFromZero, "SBST", [at("330,870"), named("Eunos Int")]), runsBothWays: false },
    trunk(SERVICES.withdrawn, "SMRT", [named("Bt Panjang Int"), orchard, busiest, named("Kampong Bahru Ter")]),
    { ...trunk(SERVICES.alsoWithdrawn, "SMRT", [named("Bt Panjang Int"), at("313,838")]), runsBothWays: false },
    trunk(SERVICES.introduced, "TTS", [named("Tengah Int"), at("345,765"), named("Buona Vista Int")]),
    trunk(THREE_SERVICES[0], "SBST", [named("Jurong East Int"), at("380,760"), ...toJohor]),
    trunk(THREE_SERVICES[1], "SBST", [named("Toa Payoh Int"), at("330,800"), ...toJohor]),
    trunk(THREE_SERVICES[2], "SMRT", [named("W'lands Int"), ...toJohor]),
    loop(SERVICES.twoVisitLoop, "SBST", named("S'goon Int"), [circus, at("375,865"), at("376,872"), circus]),
    loop(SERVICES.figureOfEight, "SBST", tampines, [
      at("358,955"),
      at("348,956"),
      tampines,
      at("347,937"),
      at("355,933"),
    ]),
    loop(SERVICES.lettersOnly, "TTS", named("Sembawang Int"), sembawangEstates),
    loop(SERVICES.alsoIntroduced, "TTS", named("Sembawang Int"), sembawangEstates.toReversed()),
  ];
}
