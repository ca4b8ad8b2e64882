import type { ChainedCommands, Editor } from '@tiptap/core';
import { type ReactElement, useState } from 'react';

import { useFormatState } from './formatState';
import { insertBlocks } from './insertBlocks';
import { BasicsPanel, DividerPanel, HuePanel, SIGNS, StylePanel } from './panels';
import { Tool } from './Tool';
import type { EditorHost, Labels } from './types';

type Panel = 'style' | 'colour' | 'highlight' | 'divider';

type Props = { editor: Editor; labels: Labels; pickPhotos: EditorHost['pickPhotos'] };

/** The lower row stays. The upper one holds the commonest formats until a button below opens its own choices. */
export function Toolbar({ editor, labels, pickPhotos }: Props): ReactElement {
  const state = useFormatState(editor);
  const [panel, setPanel] = useState<Panel | null>(null);
  const [picking, setPicking] = useState(false);

  const chain = (): ChainedCommands => {
    // Tiptap's own focus command waits a frame, in which a key would be lost.
    editor.view.focus();
    return editor.chain();
  };
  const opener = (name: Panel) => ({
    label: labels[name],
    'aria-expanded': panel === name,
    onClick: () => setPanel(panel === name ? null : name),
  });
  const addPhotos = async (): Promise<void> => {
    setPicking(true);
    const names = await pickPhotos().catch(() => []);
    setPicking(false);
    if (names.length === 0 || editor.isDestroyed) return;
    insertBlocks(
      chain(),
      names.map((name) => ({ type: 'photo', attrs: { name } })),
    );
  };

  const shared = { state, labels, chain };
  return (
    <div className="memo-toolbar" role="group" aria-label={labels.toolbar}>
      {picking && <p role="status">{labels.addingPhotos}</p>}
      {panel === null && <BasicsPanel {...shared} />}
      {panel === 'style' && <StylePanel {...shared} />}
      {(panel === 'colour' || panel === 'highlight') && <HuePanel mark={panel} {...shared} />}
      {panel === 'divider' && <DividerPanel onDone={() => setPanel(null)} {...shared} />}
      <div className="memo-tools">
        <Tool {...opener('style')}>
          <span data-font={state.font}>{state.heading ? SIGNS.heading + state.heading : SIGNS.letters}</span>
        </Tool>
        <Tool {...opener('colour')}>
          <span className="memo-ink" data-colour={state.colour}>
            {SIGNS.letter}
          </span>
        </Tool>
        <Tool icon="edit-3" data-highlight={state.highlight} {...opener('highlight')} />
        <Tool icon="minus" {...opener('divider')} />
        <Tool label={labels.addPhoto} icon="image" disabled={picking} onClick={() => void addPhotos()} />
        <Tool
          label={labels.undo}
          icon="corner-up-left"
          disabled={!state.canUndo}
          onClick={() => editor.commands.undo()}
        />
        <Tool
          label={labels.redo}
          icon="corner-up-right"
          disabled={!state.canRedo}
          onClick={() => editor.commands.redo()}
        />
      </div>
    </div>
  );
}
