import { join } from 'node:path';

export const SOUNDS_FOLDER = join(__dirname, '../../assets/sounds');
export const CHIME_FILE = join(SOUNDS_FOLDER, 'chime.wav');
export const loopFile = (id: string): string => join(SOUNDS_FOLDER, `${id}.m4a`);
