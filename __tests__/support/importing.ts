import { setTimeout } from 'node:timers/promises';
import { zipSync } from 'fflate';
import type { Collector } from './collectors';

export function upload(url: string, { token }: { token: string }, body: string | Buffer) {
  return fetch(`${url}/imports`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'text/csv' },
    body,
  });
}

export async function whenMatched(collector: Pick<Collector, 'get'>, id: string) {
  while ((await collector.get(`/imports/${id}?limit=0`)).status === 'matching')
    await setTimeout(25);
  return collector.get(`/imports/${id}`);
}

export async function previewOf(url: string, collector: Collector, file: string | Buffer) {
  return whenMatched(collector, (await (await upload(url, collector, file)).json()).id);
}

export async function importAll(url: string, collector: Collector, file: string | Buffer) {
  const preview = await previewOf(url, collector, file);
  const done = await collector.post(`/imports/${preview.id}/commit`);
  return { collector, preview, done, shelf: await collector.all('/shelf') };
}

/** The least that Excel would open. A number or a Date is stored as a number, and `xml` goes in as it is. */
export function workbook(sheets: Record<string, unknown[][] | { xml: string }>) {
  const cell = (value, address) => {
    if (value instanceof Date)
      return `<c r="${address}" s="1"><v>${value.getTime() / 864e5 + 25569}</v></c>`;
    if (typeof value === 'number') return `<c r="${address}"><v>${value.toPrecision(17)}</v></c>`;
    return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
  };
  const row = (cells, at) =>
    `<row r="${at + 1}">${cells.map((value, column) => cell(value, 'ABCDEFGH'[column] + (at + 1))).join('')}</row>`;
  const names = Object.keys(sheets);
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${type}"><sheets>${names.map((name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="s${n}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="st" Type="${type}/styles" Target="styles.xml"/>${names.map((_, n) => `<Relationship Id="s${n}" Type="${type}/worksheet" Target="sheet${n}.xml"/>`).join('')}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
  };
  for (const [n, rows] of Object.values(sheets).entries())
    parts[`xl/sheet${n}.xml`] =
      `<worksheet><sheetData>${'xml' in rows ? rows.xml : rows.map(row).join('')}</sheetData></worksheet>`;
  return Buffer.from(
    zipSync(
      Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, Buffer.from(xml)])),
      { level: 1 },
    ),
  );
}
