import type { DOMProps } from 'expo/dom';

import type { Scheme } from '@/constants/theme';
import type { ENGLISH } from '@/locales';

export type Labels = (typeof ENGLISH)['memoTools'];

export type Refusal = 'tooLarge' | 'tooDeep';

/** What the editor asks of the app. On a phone each call crosses a bridge, as JSON and asynchronously. */
export type EditorHost = {
  /** The document as it is now. It is no plain prop, because a web view that restarts is given its first props. */
  load: () => Promise<string>;
  onChange: (json: string) => Promise<void>;
  onRefused: (refusal: Refusal) => Promise<void>;
  /** The document holds something that this editor would drop, so it has not been opened. */
  onUnsupported: () => Promise<void>;
  /** Resolves to the names of the photos once they are stored. */
  pickPhotos: () => Promise<string[]>;
  photoSource: (name: string) => Promise<string | null>;
};

export type EditorProps = EditorHost & {
  labels: Labels;
  scheme: Scheme;
  language: string;
  textScale: number;
  /** The colour of a ruled paper's lines, which the editor draws so that they follow the text. */
  ruling: string | null;
  /** Each change of this number puts the keyboard away. */
  keyboardDismissals: number;
  dom?: DOMProps;
};
