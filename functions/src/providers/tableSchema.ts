import { z } from 'zod';

/** Returns a schema that parses a header row followed by data rows into `rowSchema` objects. */
export function createTableSchema<Row>(rowSchema: z.ZodType<Row, Record<string, unknown>>) {
  return z
    .tuple([z.array(z.string())], z.array(z.unknown()))
    .transform(([header, ...rows]) =>
      rows.map(row => Object.fromEntries(header.map((name, index) => [name, row[index]]))),
    )
    .pipe(z.array(rowSchema));
}
