export const FORMAT_VERSION = 1;

/** What one storage key holds: named records. */
export type Table = Map<string, unknown>;

export type RecordCheck = (name: string, value: unknown) => boolean;

export type DecodedTable = { kind: 'newer' } | { kind: 'sound' | 'damaged'; table: Table };

/** A header line, then one record a line, so that damage to one record leaves the others readable. */
export function encodeTable(table: Table): string {
  const header = { format: FORMAT_VERSION, records: table.size };
  return [header, ...table].map((line) => JSON.stringify(line)).join('\n');
}

function parseLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

export function decodeTable(text: string, isValid: RecordCheck): DecodedTable {
  const lines = text.split('\n').map(parseLine);
  const { format, records } = (lines[0] ?? {}) as { format?: unknown; records?: unknown };
  if (typeof format === 'number' && format > FORMAT_VERSION) return { kind: 'newer' };

  const table: Table = new Map();
  for (const line of lines) {
    if (Array.isArray(line) && typeof line[0] === 'string' && isValid(line[0], line[1]))
      table.set(line[0], line[1]);
  }
  const sound = format === FORMAT_VERSION && records === table.size && lines.length === table.size + 1;
  return { kind: sound ? 'sound' : 'damaged', table };
}
