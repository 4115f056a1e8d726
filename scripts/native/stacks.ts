/** Turns places in a minified bundle back into places in the source. */
import { existsSync } from 'node:fs';
import { SourceMap } from 'node:module';
import { relative } from 'node:path';

import { memoize } from 'lodash-es';

import { read } from './tools';

const PLACE = /([^\s("]+\.jsbundle):(\d+):(\d+)/g;

const mapOf = memoize(
  (bundle: string) => new SourceMap(JSON.parse(read(`${bundle}.map`)))
);

export const withSourceNames = (stack: string): string =>
  stack.replace(PLACE, (place, bundle: string, line: string, column: string) => {
    const entry =
      existsSync(`${bundle}.map`) && mapOf(bundle).findEntry(+line - 1, +column - 1);
    return entry && 'originalSource' in entry
      ? `${relative('.', entry.originalSource)}:${entry.originalLine + 1}`
      : place;
  });
