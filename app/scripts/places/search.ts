import { createGeocoder } from '../../src/features/spots/places/geocoder';

async function printResults(queries: string[]): Promise<void> {
  const geocoder = createGeocoder(() => Promise.resolve([]));
  for (const query of queries) console.log(JSON.stringify(await geocoder.search(query)));
}

const queries = process.argv.slice(2);
if (queries.length === 0) {
  console.error('Usage: npm run -s places:search -- QUERY...');
  process.exitCode = 2;
} else {
  void printResults(queries);
}
