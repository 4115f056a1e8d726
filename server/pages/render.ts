/** Fills a template and puts it in the layout. Mustache escapes every value. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import Mustache from 'mustache';

const read = (name: string): string =>
  readFileSync(path.join(__dirname, 'templates', name), 'utf8');

const layout = read('layout.mustache');
const style = read('style.css');
const CONTENTS = {
  article: read('article.mustache'),
  deleteAccount: read('deleteAccount.mustache'),
};

export const renderPage = (name: keyof typeof CONTENTS, view: object): string =>
  Mustache.render(layout, view, { content: CONTENTS[name], style });
