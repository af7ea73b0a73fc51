/** A body of water: the lines along its arms, and how far it spreads from them. */
export interface Water {
  name: string;
  spread: number;
  arms: string[];
}

export const RESERVOIRS: Water[] = [
  {
    name: "MacRitchie Reservoir",
    spread: 190,
    arms: ["342,833 344,825 348,816", "344,825 349,826", "345,822 342,817"],
  },
  {
    name: "Upper Peirce Reservoir",
    spread: 300,
    arms: ["368,811 369,802 375,794", "369,803 361,800", "370,805 378,805"],
  },
  { name: "Lower Peirce Reservoir", spread: 180, arms: ["370,824 372,817", "371,821 376,820"] },
  {
    name: "Upper Seletar Reservoir",
    spread: 290,
    arms: ["400,805 399,796 403,786", "399,798 391,797", "400,802 394,806"],
  },
  { name: "Lower Seletar Reservoir", spread: 330, arms: ["405,835 407,846 413,855 420,860"] },
  {
    name: "Kranji Reservoir",
    spread: 330,
    arms: ["434,741 422,736 410,729 398,728", "420,735 420,723", "415,732 406,738"],
  },
  { name: "Bedok Reservoir", spread: 300, arms: ["342,920 342,927"] },
  { name: "Pandan Reservoir", spread: 520, arms: ["313,740 312,746"] },
  { name: "Jurong Lake", spread: 220, arms: ["341,727 335,728 329,730", "338,728 338,733"] },
  { name: "Marina Bay", spread: 190, arms: ["284,856.5 287,857 288,862 288,867 282,871", "288,867 297,867 303,869"] },
  { name: "Tengeh Reservoir", spread: 300, arms: ["347,648 349,658 345,665"] },
  { name: "Poyan Reservoir", spread: 300, arms: ["381,664 376,674 368,678", "377,672 385,681"] },
  { name: "Murai Reservoir", spread: 230, arms: ["402,674 398,684", "400,679 406,685"] },
];

export const RIVERS = {
  "Singapore River": "286,856 287,851 289.5,848 290,843 289,838 292,833 292,826",
  "Kallang River": "303,869 311,867 321,865 331,866 341,858 353,853 361,847 365,835 370,826",
  "Geylang River": "299,868 301,877 307,884 314,890",
  "Sungei Serangoon": "401,929 390,917 379,906 368,901",
  "Sungei Punggol": "421,889 408,887 396,882 384,878",
  "Sungei Ulu Pandan": "295,752 308,753 319,754 320,765 315,779",
  "Sungei Jurong": "329,730 318,729 308,726 299,727",
  "Sungei Sembawang": "471,815 459,813 447,811",
  "Sungei Tampines": "386,956 376,953 368,944 360,936",
};

export const RESERVES = {
  "Central Catchment Nature Reserve": `340,834 340,816 346,796 361,788 378,781 398,777 410,779 409,798 401,811
    390,816 378,825 366,826 355,826 348,834`,
  "Bukit Timah Nature Reserve": "346,779 353,773 363,772 367,778 358,784 349,786",
  "Sungei Buloh Wetland Reserve": "447,719 448,726 445,733 439,731 440,721",
};

export const FORESTS = [
  "350,644 378,659 400,670 410,680 396,692 376,688 358,682 346,672 338,655",
  "408,777 420,778 423,792 418,806 425,815 413,820 400,814 406,798",
  "398,762 412,763 417,769 400,772 392,770",
  "258,810 255,817 251,823 249,821 253,814",
];

/** Reclaimed for ports and industry, so no woods grow there. */
export const DOCKLANDS = ["310,600 310,750 280,785 262,785 220,700 230,600"];

export const PARKS = {
  "Botanic Gardens": "321,814 320,818 313,818 308,819 309,814 315,813",
  "Fort Canning Park": "297,845 295.5,848 292.5,848 293,845 295,843.8",
  "Gardens by the Bay": "285.5,863 284,866.5 280,868.5 277.5,865 281,862.5",
  "East Coast Park": "293,886 296,892 302,911 308,933 314,956 318,970 314,970 310.5,955 304.5,932 298.5,910",
  "Bishan-Ang Mo Kio Park": "367,833 365,841 362,849 359,847 362,840 364,833",
  "Mount Faber Park": "275,814 274,821 270,823 269,817 272,812",
  "Kent Ridge Park": "289,786 286,793 281,797 280,793 285,787",
  "West Coast Park": "299,760 295,766 289,771 287,768 293,761",
  "Jurong Lake Gardens": "343,724 342,734 334,734 327,732 330,724",
  "Pasir Ris Park": "385,942 383,953 382,962 379,960 380,950 382,942",
  "Bukit Batok Nature Park": "353,761 352,767 347,767 346,762",
  "Admiralty Park": "451,779 450,784 444,784 445,779",
};

export const AIRFIELDS = [
  {
    name: "Changi Airport",
    outline: "380,987 381,999 368,1010 345,1008 322,1000 320,986 331,978 352,978 368,982",
    runways: ["342,981 376,992", "325,990 360,1002"],
  },
  {
    name: "Paya Lebar Air Base",
    outline: "376,914 372,922 356,917 343,908 347,900 362,907",
    runways: ["347,904 373,917"],
  },
  { name: "Seletar Airport", outline: "424,871 421,876 411,870 408,864 412,862", runways: ["411,864.5 422,873"] },
  { name: "Tengah Air Base", outline: "400,709 398,718 384,717 374,709 377,703 390,704", runways: ["377,706 397,714"] },
];
