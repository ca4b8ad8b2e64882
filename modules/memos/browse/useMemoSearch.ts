import { useEffect, useRef, useState } from 'react';

import type { MemoHead } from '@/domain/entities/memos';
import { currentMemos } from '@/domain/memos/browsing';
import { parseDocument, textOf } from '@/domain/memos/document';
import { foldText, matcherFor } from '@/domain/text';
import { readDocument } from '@/stores/data';

/** Folded text by document id. Each saved version has an id of its own, so an entry is never out of date. */
type Texts = ReadonlyMap<string, string>;

const BATCH = 50;
/** How many batches are read between two updates of the results. */
const BATCHES_PER_UPDATE = 10;

const headText = (memo: MemoHead): string => foldText(`${memo.title}\n${memo.excerpt}`);

async function fullText(memo: MemoHead): Promise<string> {
  const document = parseDocument(await readDocument(memo.documentId).catch(() => null));
  return document ? foldText(textOf(document)) : headText(memo);
}

/** Reads the documents that `texts` lacks into it, for as long as they are wanted. Returns the way to stop. */
function readTexts(
  memos: readonly MemoHead[],
  texts: Map<string, string>,
  onRead: (texts: Texts) => void,
): () => void {
  const unread = memos.filter((memo) => !texts.has(memo.documentId));
  let wanted = true;
  async function read(): Promise<void> {
    for (let batch = 0; wanted && unread.length > 0; batch++) {
      await Promise.all(
        unread.splice(0, BATCH).map(async (memo) => texts.set(memo.documentId, await fullText(memo))),
      );
      if (batch % BATCHES_PER_UPDATE === 0) onRead(new Map(texts));
    }
    onRead(new Map(texts));
  }
  void read();
  return () => {
    wanted = false;
  };
}

/** The current memos that hold every word of the query. No document is read until there is a query. */
export function useMemoSearch(
  all: readonly MemoHead[],
  query: string,
): { found: readonly MemoHead[]; searching: boolean } {
  const active = query.trim() !== '';
  const cache = useRef(new Map<string, string>());
  const [texts, setTexts] = useState<Texts>(new Map());
  useEffect(
    () => (active ? readTexts(currentMemos(all), cache.current, setTexts) : undefined),
    [active, all],
  );
  const memos = currentMemos(all);
  if (!active) return { found: memos, searching: false };
  const matches = matcherFor(query);
  return {
    found: memos.filter((memo) => matches(texts.get(memo.documentId) ?? '')),
    searching: memos.some((memo) => !texts.has(memo.documentId)),
  };
}
