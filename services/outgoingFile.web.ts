import type { FileContent, FileLabel, OutgoingFile } from './outgoingFile';

/** Long enough for the browser to have begun the download. */
const KEEP_MS = 60_000;

const written = new Set<string>();

export async function writeOutgoingFile(label: FileLabel, content: FileContent): Promise<OutgoingFile> {
  // A blob's bytes are outside the page's heap, and the browser may move them to disk.
  const pieces: Blob[] = [];
  await content((piece) => pieces.push(new Blob([piece])));
  const blob = new Blob(pieces, { type: label.mimeType });
  const uri = URL.createObjectURL(blob);
  written.add(uri);
  return { ...label, uri, blob };
}

export async function shareFile(file: OutgoingFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
  setTimeout(() => discardFile(file), KEEP_MS);
}

export function discardFile({ uri }: OutgoingFile): void {
  if (written.delete(uri)) URL.revokeObjectURL(uri);
}
