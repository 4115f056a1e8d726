/** The launch after `firstDay`: her data is there, and a crash is reported without any of it. */
import { expectSame, expectThat } from './expect';
import { HER, mentionsHerConcern } from './her';
import { crashReports } from '../modules/network';
import { later, wait } from '../runtime/clock';
import { faults } from '../runtime/faults';
import { disk, launch } from '../runtime/host';
import { tap } from '../user/actions';
import { find, findText } from '../user/screen';

/** Sentry tries for two seconds to send a report before it lets the app stop. */
const REPORTING_MS = 3000;

async function findHerData(): Promise<void> {
  find('button', 'Start');
  await tap('tab', 'History');
  await tap('button', /Completed, Good, 4 of 5$/);
  expectSame('her note is kept', find('textbox', /note/i).props.text, HER.note);
  await tap('button', 'Back');

  await tap('tab', 'Settings');
  find('button', 'What to go easy on, 1 choice');
  findText('Premium · Yearly');
  find('button', /^Reminders, (?!Off)/);
  findText(/^Last synced today/);

  const { databases } = disk;
  expectSame('there are two databases', Object.keys(databases).sort(), [
    'lissom',
    'lissom-records',
  ]);
  expectSame(
    'only the phone-only database has her concern',
    Object.keys(databases).filter((name) => mentionsHerConcern(databases[name])),
    ['lissom']
  );
}

async function crash(): Promise<void> {
  expectSame('nothing has gone wrong so far', [...faults, ...crashReports], []);
  later(() => {
    throw new TypeError(Object.values(HER).join('\n    at '));
  });
  await wait(REPORTING_MS);

  expectThat(
    'the phone is told to stop the app',
    faults.splice(0).some((fault) => fault.startsWith('Uncaught: TypeError'))
  );
  const reports = crashReports.splice(0);
  expectSame('one report is sent', reports.length, 1);
  expectThat(
    'it holds nothing of hers',
    !mentionsHerConcern(reports) && !/example\.com|freer/.test(reports[0]),
    reports
  );
  // An envelope's lines are its header, the item's header and the item.
  const { exception, breadcrumbs } = JSON.parse(reports[0].split('\n')[2]);
  const [{ type, stacktrace }] = exception.values;
  expectSame('it names the class', type, 'TypeError');
  expectSame('it names her last screen', breadcrumbs.at(-1).message, 'Settings');
  if (launch.engine === 'Hermes') {
    expectThat('it gives a place in the bytecode', stacktrace.frames.length > 0, reports);
  }
}

export async function nextDay(): Promise<void> {
  await findHerData();
  await crash();
}
