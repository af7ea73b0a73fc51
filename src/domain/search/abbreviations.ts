/** Each list is one thing: LTA's short forms for it, less any apostrophe, and the words that riders use. */
// prettier-ignore
export const EQUIVALENTS: readonly (readonly string[])[] = [
  // Where a stop is
  ["opp", "opposite"], ["aft", "after"], ["bef", "before"], ["bet", "between"], ["upp", "upper"], ["nth", "north"],
  ["sth", "south"], ["ctrl", "central"], ["blk", "blks", "block", "blocks"], ["lp", "lamp post"],
  // Roads
  ["rd", "road"], ["ave", "avenue"], ["st", "street"], ["dr", "drv", "drive"], ["cres", "crescent"], ["cl", "close"],
  ["blvd", "boulevard"], ["pl", "place"], ["terr", "terrace"], ["lk", "link"], ["ln", "lane"], ["wk", "walk"],
  ["hwy", "highway"], ["jln", "jalan"], ["lor", "lorong"],
  // Transport
  ["int", "interchange"], ["stn", "station", "mrt", "lrt"], ["ter", "ters", "terminal", "terminus"],
  ["cp", "carpark", "car park"], ["checkpt", "checkpoint", "customs"], ["veh", "vehicle"],
  ["t1", "ter 1", "terminal 1"], ["t2", "ter 2", "terminal 2"], ["t3", "ter 3", "terminal 3"],
  ["t4", "ter 4", "terminal 4"],
  // Places
  ["bt", "bukit"], ["tg", "tanjong", "tanjung"], ["kg", "kampong", "kampung"], ["sg", "sungei", "sungai"],
  ["mt", "mount"], ["sgoon", "serangoon"], ["spore", "singapore"], ["cwealth", "commonwealth"],
  ["wlands", "woodlands"], ["amk", "ang mo kio"], ["cck", "choa chu kang"], ["yck", "yio chu kang"],
  ["tpy", "toa payoh"], ["jb", "johor bahru"], ["mbs", "marina bay sands"], ["resvr", "reservoir"],
  ["pk", "park"], ["gdn", "gdns", "garden", "gardens"], ["hts", "heights"], ["gr", "grove"], ["est", "estate"],
  ["pt", "point"], ["sq", "square"], ["ct", "court"], ["nhood", "neighbourhood"], ["cemy", "cemetery"],
  // Buildings
  ["ctr", "centre", "center"], ["bldg", "building"], ["cplx", "complex"], ["twr", "twrs", "tower", "towers"],
  ["hse", "house"], ["hme", "home"], ["apt", "apts", "apartment", "apartments"], ["condo", "condominium"],
  ["mkt", "market"], ["hosp", "hospital"], ["lib", "library"], ["fty", "factory"], ["hq", "headquarters"],
  ["fc", "food ctr", "food centre", "food center", "hawker ctr", "hawker centre"], ["po", "post office"],
  ["cc", "community club", "community centre"], ["cmty", "community"],
  ["ch", "church"], ["cath", "cathedral"], ["mque", "mjd", "mosque", "masjid"], ["tp", "temple"], ["st", "saint"],
  ["meth", "methodist"], ["presby", "presbyterian"],
  // Schools
  ["sch", "school"], ["pr", "pri", "primary"], ["sec", "secondary"], ["jc", "junior college"], ["coll", "college"],
  ["poly", "polytechnic"], ["uni", "university"], ["inst", "institute"], ["instn", "institution"],
  ["acad", "academy"], ["sci", "science"],
  // Bodies
  ["ind", "industrial"], ["intl", "international"], ["natl", "national"], ["govt", "government"],
  ["gen", "general"], ["assn", "association"], ["engrg", "engineering"], ["tech", "technology"],
  ["mfg", "manufacturing"], ["biz", "business"], ["med", "medical"], ["trg", "training"], ["svcs", "services"],
  ["swim", "swimming"], ["aspace", "aerospace"],
];
