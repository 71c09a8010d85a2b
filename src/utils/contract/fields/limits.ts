/** Every stated limit that both the forms and the server enforce. */
export const LIMITS = {
  username: { min: 3, max: 20 },
  password: { min: 8, max: 128 },
  email: 254,
  title: 300,
  shortText: 200,
  notes: 5000,
  reviewBody: 5000,
  reason: { min: 10, max: 500 },
  grade: { min: 1, max: 10 },
  year: { min: 1870, max: 2100 },
  barcode: { min: 8, max: 14 },
  searchQuery: { min: 2, max: 200 },
  topTen: 10,
  tags: { count: 50, length: 60 },
  copiesAtOnce: 10_000,
  editionsAtOnce: 200,
  /** For one change: the copies that get another film or edition, and the text that it reads and writes. */
  change: { moves: 5000, bytes: 14_000_000 },
  restorableDays: 30,
  /** For one account. Sign-ups are for one network address. */
  hourly: {
    'sign-ups': 100,
    editions: 3000,
    suggestions: 300,
    reports: 60,
    'friend requests': 200,
  },
  page: { default: 50, max: 100 },
  feedPage: { default: 30, max: 100 },
  shelfPage: { default: 60, max: 1000 },
  import: {
    rows: 20_000,
    columns: 200,
    cell: 32_767,
    bytes: 20 * 2 ** 20,
    unpackedBytes: 100 * 2 ** 20,
  },
} as const;

/** From the first tapes to the last that a major studio put out. */
export const VHS_ERA = { from: 1976, to: 2006 } as const;
