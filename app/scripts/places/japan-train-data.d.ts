// Only the fields that come from ekidata.jp. The package's addresses and English are Google's.
declare module 'japan-train-data' {
  export const lines: {
    id: number;
    name: { ja: string };
    stations: { name: { ja: string }; location: { lat: number; lng: number } }[];
  }[];
}
