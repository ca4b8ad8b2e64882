import { File, Paths } from 'expo-file-system';

import type { IncomingFile } from '../incomingFile';
import type { OutgoingFile } from '../outgoingFile';
import { bearer } from './authorized';
import { type ApiResult, apiUrl } from './request';

/** React Native's FormData takes a file by its address. */
export const formPart = ({ uri, name, mimeType }: OutgoingFile): Blob =>
  ({ uri, name, type: mimeType }) as unknown as Blob;

/** Goes straight to disk, since an archive may not fit in memory. */
export async function download(path: string): Promise<ApiResult<IncomingFile>> {
  try {
    const target = new File(Paths.cache, 'cloud-backup.json');
    const options = { headers: await bearer(), idempotent: true };
    const { uri } = await File.downloadFileAsync(`${apiUrl()}${path}`, target, options);
    return { kind: 'ok', value: { uri } };
  } catch {
    return { kind: 'unreachable' };
  }
}
