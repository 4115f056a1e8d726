/** Lives days through the real store, and prints what she was given. See docs/suggestion.md. */
import { text } from 'node:stream/consumers';

import { liveDays } from '../dev/diary/live';
import { asData, asText } from '../dev/diary/print';
import { readRequests } from '../dev/diary/request';

const USAGE = `Usage: npm run -s diary [-- --text] < lines, where each line is like
{"focus":"unwind","areas":["neck"],"preferredMinutes":5,"noFloor":true,"start":"2027-01-08","days":14}`;

function refuse(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function main(options: string[]): Promise<void> {
  if (process.stdin.isTTY || options.some((option) => option !== '--text')) {
    return refuse(USAGE);
  }
  const isForPeople = options.includes('--text');
  const { requests, refusals } = readRequests(await text(process.stdin));
  if (refusals.length > 0) {
    return refuse(refusals.join('\n'));
  }
  for (const request of requests) {
    const days = liveDays(request);
    console.log(
      isForPeople
        ? [JSON.stringify(request), '', ...days.map(asText)].join('\n')
        : JSON.stringify(days.map(asData))
    );
  }
}

void main(process.argv.slice(2));
