/** Trees, flowers, birds and fruit, after which the sample names its lanes and buildings. */
export const MALAY_WORDS = `Angsana Bahagia Bayan Belimbing Bunga Cempaka Cemara Cengal Dahlia Damai Delima Gelam
  Helang Indah Jambu Jati Kasturi Kelapa Kemboja Kenanga Kenari Keruing Langsat Layang Limau Manggis Mawar Melati Melur
  Merak Meranti Merbau Merpati Mutiara Nanas Nuri Pelangi Permai Pinang Rambai Rasa Saga Sejati Selasih Senang Sentul
  Serai Seraya Seroja Tembusu Teratai Tiong`.split(/\s+/);

export const ENGLISH_WORDS = `Acacia Amber Anchor Banyan Beacon Bayview Camphor Casuarina Cedar Clove Compass Coral
  Cypress Eastwood Egret Emerald Evergreen Fairmont Fernhill Flamingo Frangipani Gambier Greenwood Harbour Heron
  Hibiscus Highgate Hornbill Ixora Jade Jasmine Juniper Kingfisher Lantern Laurel Lotus Magnolia Mangrove Meridian
  Monsoon Nutmeg Oriole Palm Pearl Pepper Raintree Regent Rosewood Sandalwood Springleaf Starling Straits Sunbird
  Tamarind Unity Westlake`.split(/\s+/);

/** As on LTA's stop poles. */
const ABBREVIATIONS: Record<string, string> = {
  Avenue: "Ave",
  Boulevard: "Blvd",
  Building: "Bldg",
  Bukit: "Bt",
  Central: "Ctrl",
  Centre: "Ctr",
  Church: "Ch",
  Commonwealth: "C'wealth",
  Complex: "Cplx",
  Crescent: "Cres",
  Drive: "Dr",
  Engineering: "Engrg",
  Gardens: "Gdns",
  Heights: "Hts",
  House: "Hse",
  Industrial: "Ind",
  Jalan: "Jln",
  Lorong: "Lor",
  Market: "Mkt",
  Mosque: "Mque",
  North: "Nth",
  Park: "Pk",
  Place: "Pl",
  Primary: "Pr",
  Road: "Rd",
  School: "Sch",
  Secondary: "Sec",
  Serangoon: "S'goon",
  South: "Sth",
  Square: "Sq",
  Street: "St",
  Tanjong: "Tg",
  Temple: "Tp",
  Tower: "Twr",
  Upper: "Upp",
  Woodlands: "W'lands",
};

export function abbreviate(name: string): string {
  return name.replace("Community Club", "CC").replace(/\w+/g, (word) => ABBREVIATIONS[word] ?? word);
}
