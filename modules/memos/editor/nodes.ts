import { Extension, Node } from '@tiptap/core';

import { isPhotoName } from '@/domain/memos/document';

import type { EditorHost, Labels } from './types';

export const DividerKinds = Extension.create({
  name: 'dividerKinds',
  addGlobalAttributes: () => [
    {
      types: ['horizontalRule'],
      attributes: {
        kind: {
          default: 'line',
          parseHTML: (element) => element.getAttribute('data-divider'),
          renderHTML: ({ kind }) => ({ 'data-divider': kind }),
        },
      },
    },
  ],
});

/** A stored photo, by name. A pasted `<img>` is never one, so a document can load nothing from the network. */
export function photoNode(photoSource: EditorHost['photoSource'], labels: Labels): Node {
  return Node.create({
    name: 'photo',
    group: 'block',
    atom: true,
    draggable: true,
    addAttributes: () => ({
      name: { default: null, rendered: false, parseHTML: (element) => element.getAttribute('data-photo') },
    }),
    parseHTML: () => [
      { tag: 'figure[data-photo]', getAttrs: (element) => isPhotoName(element.dataset.photo) && null },
    ],
    renderHTML: ({ node }) => ['figure', { 'data-photo': node.attrs.name }],
    addNodeView:
      () =>
      ({ node, editor, getPos }) => {
        const dom = document.createElement('figure');
        const image = Object.assign(new Image(), { alt: labels.photo });
        const remove = Object.assign(document.createElement('button'), {
          type: 'button',
          textContent: labels.removePhoto,
        });
        dom.dataset.photo = node.attrs.name;
        dom.append(remove);

        const showMissing = (): void => void (dom.dataset.missing = labels.photoMissing);
        image.onload = () => dom.prepend(image);
        image.onerror = showMissing;
        remove.onmousedown = (event) => event.preventDefault();
        remove.onclick = () => {
          const from = getPos();
          if (from !== undefined) editor.commands.deleteRange({ from, to: from + node.nodeSize });
        };

        // Only what is scrolled to is loaded: on a phone each photo crosses the bridge whole.
        const watcher = new IntersectionObserver((entries) => {
          if (!entries.some((entry) => entry.isIntersecting)) return;
          watcher.disconnect();
          photoSource(node.attrs.name).then(
            (source) => (source ? (image.src = source) : showMissing()),
            showMissing,
          );
        });
        watcher.observe(dom);

        return {
          dom,
          stopEvent: (event) => event.target === remove,
          ignoreMutation: (mutation) => mutation.type !== 'selection',
          destroy: () => watcher.disconnect(),
        };
      },
  });
}
