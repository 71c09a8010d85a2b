type Rows = { line: number; cells: string[] }[];

const BULLET = /^(?:[-*•·–]|\d{1,5}[.)])\s+/;
const LOOKS = { Title: /\p{L}/u, Year: /^(?:19|20)\d\d$/, Barcode: /^\d{10,14}$/ };

/** Names the columns of a list that has no header, by what most of their cells look like. */
export function withGuessedHeaders(rows: Rows): { headers: string[]; rows: Rows } {
  const headers = Array<string>(
    rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0),
  ).fill('');
  function isMostly(look: RegExp, column: number): boolean {
    const filled = rows.flatMap(({ cells }) => cells[column] || []);
    return filled.filter((cell) => look.test(cell)).length * 2 > filled.length;
  }
  for (const [name, look] of Object.entries(LOOKS)) {
    const column = headers.findIndex((header, at) => !header && isMostly(look, at));
    if (column >= 0 || name === 'Title') headers[Math.max(column, 0)] = name;
  }
  if (!isMostly(BULLET, 0)) return { headers, rows };
  return {
    headers,
    rows: rows.map(({ line, cells: [first = '', ...rest] }) => ({
      line,
      cells: [first.replace(BULLET, ''), ...rest],
    })),
  };
}
