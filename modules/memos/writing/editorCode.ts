import type { ComponentType } from 'react';
import { create } from 'zustand';

import type { EditorProps } from '../editor/types';

/** Unlike `React.lazy`, this draws the editor in the same frame once its code is there, and can try again. */
export const useEditorCode = create<{ Editor: ComponentType<EditorProps> | null; failed: boolean }>(() => ({
  Editor: null,
  failed: false,
}));

export function loadEditorCode(): void {
  import('../editor/RichEditor').then(
    (module) => useEditorCode.setState({ Editor: module.default, failed: false }),
    () => useEditorCode.setState({ failed: true }),
  );
}
