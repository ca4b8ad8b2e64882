import { Extension } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';

import { DOCUMENT_LIMITS, utf8Length } from '@/domain/memos/document';

import type { Refusal } from './types';

type Measure = { json: string; bytes: number; depth: number };

// A key replaces one block and leaves the others as the same objects, so only that one is measured again.
const measures = new WeakMap<Node, Measure>();

const depthOf = (node: Node): number =>
  1 + node.children.reduce((deepest, child) => Math.max(deepest, depthOf(child)), 0);

function measure(block: Node): Measure {
  let known = measures.get(block);
  if (!known) {
    const json = JSON.stringify(block.toJSON());
    measures.set(block, (known = { json, bytes: utf8Length(json), depth: depthOf(block) }));
  }
  return known;
}

const wrap = (blocks: readonly string[]): string => `{"type":"doc","content":[${blocks.join(',')}]}`;

export const jsonOf = (doc: Node): string => wrap(doc.children.map((block) => measure(block).json));

const bytesOf = (doc: Node): number =>
  doc.children.reduce((sum, block) => sum + measure(block).bytes + 1, wrap([]).length - 1);

function refusalOf(doc: Node, before: Node): Refusal | null {
  if (doc.children.some((block) => measure(block).depth > DOCUMENT_LIMITS.depth)) return 'tooDeep';
  const bytes = bytesOf(doc);
  return bytes > DOCUMENT_LIMITS.bytes && bytes > bytesOf(before) ? 'tooLarge' : null;
}

/** Refuses, whole, any change that would make a document that cannot be stored. */
export const withinLimits = (onRefused: (refusal: Refusal) => unknown): Extension =>
  Extension.create({
    name: 'withinLimits',
    addProseMirrorPlugins: () => [
      new Plugin({
        filterTransaction({ docChanged, doc, before }) {
          const refusal = docChanged ? refusalOf(doc, before) : null;
          if (refusal) onRefused(refusal);
          return !refusal;
        },
      }),
    ],
  });
