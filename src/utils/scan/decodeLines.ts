import { barWidths, sharpen } from './barWidths';
import { readBars } from './readBars';

// A UPC-E has 33 runs, of which blur may merge some. A line with hundreds is noise or small print.
const RUNS = { fewest: 16, most: 260 };

function decodeLine(line: number[]): string | null {
  for (const reach of [0, 1, 3]) {
    const widths = barWidths(reach > 0 ? sharpen(line, reach) : line);
    if (widths.length < RUNS.fewest || widths.length > RUNS.most) return null;
    const code = readBars(widths) ?? readBars(widths.reverse());
    if (code) return code;
  }
  return null;
}

/** The code that most of a frame's lines read, unless another is read as often. */
export function decodeLines(lines: number[][]): string | null {
  const votes = new Map<string, number>();
  for (const code of lines.map(decodeLine)) if (code) votes.set(code, (votes.get(code) ?? 0) + 1);
  const [first, second] = [...votes].sort((a, b) => b[1] - a[1]);
  return first && first[1] !== second?.[1] ? first[0] : null;
}
