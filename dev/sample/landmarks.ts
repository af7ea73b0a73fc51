// Where the sample network shows each of the real one's oddities. The generator builds to these and a test pins them,
// so other tests can use the names. The dev entry may import this, so it uses nothing of Node's.

/** The preview and the tests start on the older date, and update to the newer. */
export const SAMPLE_DATES = { older: "2026-03-02", newer: "2026-09-07" } as const;

export const SAMPLE_STOPS = {
  /** Many services call, `trunk` among them. `express` only ends here. */
  orchard: { code: "09041", name: "Orchard Stn" },
  oppositeOrchard: { code: "09049", name: "Opp Orchard Stn" },
  /** About 2 km from `orchard`, near the city centre. `trunk` calls at both. */
  cityHall: { code: "04161", name: "City Hall Stn" },
  /** At least 40 services. */
  busiest: { code: "03121", name: "Raffles Pl Stn" },
  /** Exactly the services of THREE_SERVICES. */
  threeServices: { code: "46211", name: "Johor Bahru Checkpt" },
  /** Direction 1 of `trunk` starts here, and direction 2 ends here. */
  bedokInterchange: { code: "84009", name: "Bedok Int" },
  clementiInterchange: { code: "17009", name: "Clementi Int" },
  bukitMerahInterchange: { code: "10009", name: "Bt Merah Int" },
  /** `figureOfEight` starts here, passes through and ends here. */
  tampinesInterchange: { code: "75009", name: "Tampines Int" },
  serangoonStation: { code: "66351", name: "S'goon Stn" },
  /** Both directions of `bothWaysAtOneStop` call here, and `twoVisitLoop` calls twice. */
  calledTwice: { code: "66271", name: "S'goon Gdn Circus" },
  /** Every service that calls here ends here. */
  alightingOnly: { code: "02099", name: "Marina Sth Ter" },
  /** These two share a name. */
  firstNamesake: { code: "14249", name: "Opp Blk 1" },
  secondNamesake: { code: "62149", name: "Opp Blk 1" },
  /** Only in the older date. `trunk` calls. */
  removed: { code: "82061", name: "Former Joo Chiat Mkt" },
  /** Only in the newer date. `trunk` calls. */
  added: { code: "11261", name: "Holland Green Residences" },
} as const;

export const SAMPLE_SERVICES = {
  /** Bedok Int to Clementi Int and back, every day. Its last buses run past midnight. */
  trunk: "14",
  /** Weekdays only: to `orchard` in the morning peak, and back in the evening. */
  express: "14e",
  /** Over 100 stops each way. */
  longest: "51",
  bothWaysAtOneStop: "136",
  twoVisitLoop: "315",
  /** A loop. The service list also gives it a direction 2 that has no route. */
  figureOfEight: "291",
  /** A loop with no digits in its number. */
  lettersOnly: "SWA",
  skippedSequences: "10",
  /** One direction, whose listed distances start above 0. */
  distanceNotFromZero: "154A",
  /** Their lines come in several parts, run backwards, and are absent. */
  splitLine: "7",
  reversedLine: "12",
  missingLine: "2",
  /** Only in the older date. */
  withdrawn: "700",
  alsoWithdrawn: "700A",
  /** Only in the newer date. */
  introduced: "146",
  alsoIntroduced: "SWB",
} as const;

/** They cross the Causeway. */
export const THREE_SERVICES = ["160", "170", "950"] as const;

export const UNKNOWN_STOP_CODE = "00000";
export const UNKNOWN_SERVICE_NO = "9999";
