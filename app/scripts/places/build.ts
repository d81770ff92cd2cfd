import { writeFileSync } from 'node:fs';

import { buildPlaceIndex } from './build-index';

const OUTPUT_URL = new URL(
  '../../src/features/spots/places/place-index.generated.json',
  import.meta.url,
);

async function writePlaceIndex(): Promise<void> {
  const index = await buildPlaceIndex();
  // One row a line keeps diffs readable.
  writeFileSync(OUTPUT_URL, `${JSON.stringify(index).replaceAll('],[', '],\n[')}\n`);
  console.log(`Wrote ${index.rows.length} places.`);
}

void writePlaceIndex();
