import Papa from 'papaparse';
import { z } from 'zod';

const acousticRowsSchema = z.array(z.object({ scientific_name: z.string() }));
const rangeRowsSchema = z.array(z.tuple([z.string(), z.string()], z.string()));

/** Returns the scientific names, in class order, of a comma-separated file with a header. */
export function parseAcousticLabels(text: string): string[] {
  const { data } = Papa.parse(text, { delimiter: ',', header: true, skipEmptyLines: true });
  return acousticRowsSchema.parse(data).map(row => row.scientific_name);
}

/** Returns the scientific names, in class order, of tab-separated id, name and common name rows. */
export function parseRangeLabels(text: string): string[] {
  const { data } = Papa.parse(text, { delimiter: '\t', fastMode: true, skipEmptyLines: true });
  return rangeRowsSchema.parse(data).map(([, scientificName]) => scientificName);
}
