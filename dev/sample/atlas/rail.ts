import { itemAt } from "../lists";
import { pointAt, type Point } from "../plane/point";

export interface Station extends Point {
  name: string;
}

interface RailLine {
  name: string;
  code: string;
  lineColour: string;
  stationColour: string;
  stations: Station[];
}

function stationsOf(list: string): Station[] {
  return list.split(";").map((entry) => {
    const words = entry.trim().split(/\s+/);
    return { name: words.slice(0, -1).join(" "), ...pointAt(itemAt(words, -1)) };
  });
}

export const RAIL_LINES: RailLine[] = [
  {
    name: "North South Line",
    code: "NS",
    lineColour: "orangered",
    stationColour: "red",
    stations: stationsOf(`Jurong East 333,743; Bukit Batok 349,750; Bukit Gombak 358,752; Choa Chu Kang 385,744;
      Yew Tee 397,747; Kranji 425,762; Marsiling 432,774; Woodlands 437,787; Admiralty 442,800; Sembawang 448,820;
      Canberra 443,830; Yishun 429,835; Khatib 417,833; Yio Chu Kang 382,845; Ang Mo Kio 370,850; Bishan 351,849;
      Braddell 341,847; Toa Payoh 333,847; Novena 320,843; Newton 313,838; Orchard 304,832.5; Somerset 301,839;
      Dhoby Ghaut 299,846; City Hall 293,852; Raffles Place 284,852; Marina Bay 276,855`),
  },
  {
    name: "East West Line",
    code: "EW",
    lineColour: "mediumseagreen",
    stationColour: "green",
    stations: stationsOf(`Pasir Ris 373,949; Tampines 354,945; Simei 343,953; Tanah Merah 327,946; Bedok 324,930;
      Kembangan 320,913; Eunos 319,903; Paya Lebar 318,893; Aljunied 316,883; Kallang 311,871; Lavender 307,863;
      Bugis 301,856; City Hall 293,852; Raffles Place 284,852; Tanjong Pagar 276,846; Outram Park 281,839;
      Tiong Bahru 286,827; Redhill 290,817; Queenstown 295,806; Commonwealth 302,798; Buona Vista 307,790;
      Dover 311,779; Clementi 315,765; Jurong East 333,743; Chinese Garden 343,734; Lakeside 345,721; Boon Lay 339,706;
      Pioneer 337,697; Joo Koon 328,678; Gul Circle 320,661; Tuas Crescent 321,649; Tuas Link 340,638`),
  },
  {
    name: "North East Line",
    code: "NE",
    lineColour: "darkmagenta",
    stationColour: "purple",
    stations: stationsOf(`HarbourFront 266,822; Outram Park 281,839; Chinatown 285,844; Clarke Quay 288,847;
      Dhoby Ghaut 299,846; Little India 307,849; Farrer Park 312,855; Boon Keng 319,862; Potong Pasir 331,869;
      Woodleigh 339,871; Serangoon 350,874; Kovan 360,885; Hougang 371,893; Buangkok 383,894; Sengkang 392,895;
      Punggol 405,903`),
  },
  {
    name: "Circle Line",
    code: "CC",
    lineColour: "orange",
    stationColour: "yellow",
    stations: stationsOf(`Dhoby Ghaut 299,846; Bras Basah 297,851; Esplanade 293.5,855.5; Promenade 293,861;
      Nicoll Highway 300,864; Stadium 303,875; Mountbatten 306,883; Dakota 308,889; Paya Lebar 318,893;
      MacPherson 326,890; Tai Seng 336,888; Bartley 343,880; Serangoon 350,874; Lorong Chuan 352,864; Bishan 351,849;
      Marymount 349,839; Caldecott 337,839; Botanic Gardens 323,815; Farrer Road 317,808; Holland Village 311,796;
      Buona Vista 307,790; Kent Ridge 293,784; Haw Par Villa 283,782; Pasir Panjang 276,792; Labrador Park 272,803;
      Telok Blangah 269,810; HarbourFront 266,822`),
  },
  {
    name: "Downtown Line",
    code: "DT",
    lineColour: "darkslateblue",
    stationColour: "blue",
    stations: stationsOf(`Bukit Panjang 378,762; Hillview 363,767; Beauty World 341,776; Sixth Avenue 331,797;
      Botanic Gardens 323,815; Stevens 320,826; Newton 313,838; Little India 307,849; Bugis 301,856; Promenade 293,861;
      Bayfront 282,859; Downtown 279.5,853; Chinatown 285,844; Fort Canning 292,844; Bencoolen 299,850;
      Jalan Besar 305,855; Bendemeer 314,863; Geylang Bahru 321,872; MacPherson 326,890; Ubi 330,899;
      Kaki Bukit 335,909; Bedok Reservoir 337,932; Tampines West 346,938; Tampines 354,945; Tampines East 355,955;
      Upper Changi 342,961; Expo 335,962`),
  },
];

export const STATIONS = [
  ...new Map(RAIL_LINES.flatMap((line) => line.stations).map((station) => [station.name, station])).values(),
];
