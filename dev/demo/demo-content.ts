const splitList = (text: string): string[] => text.split(/,\s+/);

export const NAME_PREFIXES =
  splitList(`Alder, Ashgrove, Beacon, Bergmann, Birchwood, Bluewater, Brightside, Calloway,
  Cedar Point, Coastal, Copperfield, Delta, Dunmore, Eastgate, Elmhurst, Fairview, Fjord, Foxglove, Granite,
  Grünwald, Hawthorne, Hillside, Ironbridge, Juniper, Kestrel, Kowalski, Lakeshore, Lumière, Maplewood, Meridian,
  Nakamura, Northfield, Oakline, Okonkwo, Pinnacle, Quayside, Redfern, Riverside, Saltmarsh, Silva, Summit,
  Thornton, Union, Valentini, Vega, Westbrook, Whitlock, Willow, Yardley, Zenith`);

export const GROUPS = [
  {
    name: "Trade",
    visitIntervalDays: 75,
    trades: splitList("Builders, Flooring, Interiors, Tiles"),
  },
  { name: "Retail", visitIntervalDays: 120, trades: splitList("Kitchens, Bathrooms, Home Store") },
  {
    name: "Hospitality",
    visitIntervalDays: null,
    trades: splitList("Hotels, Cafés, Spa, Resorts"),
  },
];

export const FIRST_NAMES = splitList(
  "Amira, Ben, Carmen, Dev, Elena, Farid, Grace, Hiro, Ines, Jamal, Katja, Luis, Mei, Owen, Rosa",
);
export const LAST_NAMES = splitList(
  "Abbott, Becker, Costa, Diallo, Evans, Fischer, Gupta, Hansen, Ito, Novak, Ortiz, Park, Quinn",
);
export const JOB_TITLES = splitList("Head buyer, Site manager, Owner, Finance lead, Architect");
export const STREETS = splitList(
  "Kiln Road, Dock Street, Mill Lane, Station Avenue, Quarry Way, Market Square, Foundry Row",
);
export const TOWNS = splitList("Portland, Salem, Tacoma, Olympia, Eugene, Astoria");
export const REGION_TAGS = splitList("north, south, coast");

export const KEY_NOTES = [
  "Deliveries before 10:00 only, at the rear gate.",
  "Decisions are made at the monthly board meeting. Price matters less than lead time.",
  "Pays within 30 days. Prefers a call to an email.",
  "Burned by a late delivery two years ago: confirm every date in writing.",
  "",
];

export const OPPORTUNITY_TITLES =
  splitList(`Showroom floors, Lobby refit, Annual supply, Sample wall, Terrace paving,
  Pool surround, Warehouse restock, Bathroom range, Facade cladding, Second site`);

export const LOST_REASONS = [
  "Price too high",
  "Price too high",
  "Chose a competitor",
  "Project postponed",
  "Lead time too long",
];

export const VISIT_STORIES = [
  {
    title: "Site survey",
    summary: "Measured both showrooms. They want samples in slate grey before the board meets.",
    outcome: "Samples requested",
    nextStep: "Bring slate grey samples",
  },
  {
    title: "Price review",
    summary:
      "Went through the new price list. They accept the rise on porcelain, but not on adhesives.",
    outcome: "Partly agreed",
    nextStep: "Send revised adhesive prices",
  },
  {
    title: "Sample drop-off",
    summary: "Left the outdoor range with the site manager. The architect sees it next week.",
    outcome: "Waiting for the architect",
    nextStep: "Ask for the architect's verdict",
  },
  {
    title: "Meet the new buyer",
    summary: "Met the new buyer. Budget confirmed for spring, and two more sites are planned.",
    outcome: "Good first meeting",
    nextStep: "Send references from similar sites",
  },
  {
    title: "Delivery complaint",
    summary: "Two pallets arrived a week late. Settled with a credit note.",
    outcome: "Complaint closed",
    nextStep: "Check that the credit note arrived",
  },
  {
    title: "Stock check",
    summary: "Counted the display stock. Large formats sell well; mosaics have not moved.",
    outcome: "Reorder likely",
    nextStep: "Propose a mosaic swap",
  },
];
