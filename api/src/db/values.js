import { CamelCasePlugin } from 'kysely';
import pg from 'pg';

const { builtins } = pg.types;

// A page of visits holds hundreds of instants, and going through Date for each would be a tenth of its cost.
export function inIso(instant) {
  const [, date, time, fraction = ''] =
    /^(\d{4}-\d\d-\d\d).(.{8})(?:\.(\d{1,3}))?\+00(?::00)?$/.exec(instant) ?? [];
  return date ? `${date}T${time}.${fraction.padEnd(3, '0')}Z` : new Date(instant).toISOString();
}

/** Rows carry what the API sends: dates as written, instants in ISO 8601, decimals as strings. */
export const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, (date) => date);
types.setTypeParser(builtins.TIMESTAMPTZ, inIso);
types.setTypeParser(builtins.INT8, Number);

/** Renames a result's columns once, not row by row, and leaves the keys inside JSON values alone. */
class CamelCaseColumns extends CamelCasePlugin {
  renamed(rows) {
    const columns = Object.keys(rows[0] ?? {});
    if (!columns.some((column) => column.includes('_'))) return rows;
    const names = columns.map((column) => this.camelCase(column));
    // Copies of one blank share its layout, where forty keys added one by one would make each row a hash table.
    const blank = Object.fromEntries(names.map((name) => [name, null]));
    return rows.map((row) => {
      const copy = { ...blank };
      Object.values(row).forEach((value, index) => (copy[names[index]] = value));
      return copy;
    });
  }

  async transformResult({ result }) {
    return { ...result, rows: this.renamed(result.rows) };
  }
}

export const camelCaseColumns = new CamelCaseColumns();
