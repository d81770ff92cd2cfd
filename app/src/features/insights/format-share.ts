/** Formats a share from 0 to 1 as a percentage. Only exactly 0 and 1 read as 0% and 100%. */
export function formatShare(share: number): string {
  const percent = Math.round(share * 100);
  if (percent === 0 && share > 0) return '<1%';
  if (percent === 100 && share < 1) return '>99%';
  return `${percent}%`;
}
