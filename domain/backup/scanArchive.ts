import type { JSONParser as Parser, TokenType as Tokens } from '@streamparser/json';

import { ARCHIVE_LIMITS, ArchiveFault, type ListName, LISTS } from './archive';

/** The parser is passed in so that it is loaded only for an import. */
export type ParserLibrary = { JSONParser: typeof Parser; TokenType: typeof Tokens };

export type Visitor = {
  field(name: string, value: unknown): void;
  list(name: string): void;
  item(list: ListName, position: number, value: unknown): void;
};

export type Scanner = { write(bytes: Uint8Array): void; end(): void };

const PATHS = ['$.schemaVersion', '$.exportedAt', '$.settings', ...LISTS.map((name) => `$.${name}.*`)];

const SHORT_RUN_BYTES = 256;

/**
 * The library decodes a string in runs, each all ASCII or all not. Its own decoder takes U+FEFF at the start of a run
 * for a byte-order mark, and is the slowest step of an import, being called for every id and timestamp.
 */
function runDecoder(): { decode(run: Uint8Array): string } {
  const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
  return {
    decode: (run) =>
      run.length <= SHORT_RUN_BYTES && (run[0] ?? 0) < 0x80
        ? Reflect.apply(String.fromCharCode, null, run)
        : decoder.decode(run),
  };
}

/** Hands over an archive's values as its bytes arrive, holding one at a time. Throws an `ArchiveFault`. */
export function scanArchive({ JSONParser, TokenType }: ParserLibrary, visitor: Visitor): Scanner {
  const parser = new JSONParser({ paths: PATHS, keepStack: false });
  Reflect.get(parser, 'tokenizer').bufferedString.decoder = runDecoder();
  let began = false;
  let depth = 0;
  let lastString = '';
  let valueBytes = 0;

  parser.onToken = ({ token, value }) => {
    if (!began && token !== TokenType.LEFT_BRACE) throw new ArchiveFault('notBackup');
    began = true;
    if (depth <= 2) valueBytes = 0;
    if (token === TokenType.STRING) {
      if (depth === 1) lastString = value as string;
    } else if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) {
      if (depth === 1 && token === TokenType.LEFT_BRACKET) visitor.list(lastString);
      if (++depth > ARCHIVE_LIMITS.depth) throw new ArchiveFault('tooDeep');
    } else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth--;
  };
  parser.onValue = ({ key, value, stack }) => {
    if (stack.length === 1) visitor.field(String(key), value);
    else if (typeof key === 'number') visitor.item(stack[1]?.key as ListName, key, value);
  };

  return {
    write(bytes) {
      valueBytes += bytes.length;
      try {
        parser.write(bytes);
      } catch (error) {
        throw error instanceof ArchiveFault ? error : new ArchiveFault(began ? 'damaged' : 'notBackup');
      }
      if (valueBytes > ARCHIVE_LIMITS.valueBytes) throw new ArchiveFault('valueTooLarge');
    },
    end() {
      if (!parser.isEnded) throw new ArchiveFault(began ? 'cutShort' : 'notBackup');
    },
  };
}
