// Safari reads the blob only after the member has confirmed the download.
const REVOCATION_DELAY_MS = 60_000;

export async function saveJsonFile(fileName: string, json: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOCATION_DELAY_MS);
}
