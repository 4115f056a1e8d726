/** The screens that load native libraries which no other screen does: the builder and a check-in. */
import { expectSame, expectThat } from './expect';
import { camera } from '../modules/camera';
import { wait } from '../runtime/clock';
import { disk } from '../runtime/host';
import { enter, tap } from '../user/actions';
import { findText } from '../user/screen';

async function buildRoutine(): Promise<void> {
  await tap('tab', 'Browse');
  await tap('button', 'New routine');
  await enter('textbox', 'Name', 'After the school run');
  await tap('button', 'Add movements');
  await enter('searchbox', 'Search movements', 'shoulder roll');
  await tap('checkbox', /^Shoulder roll/);
  await tap('button', /^Done/);
  await tap('button', 'Save');
  findText('After the school run');
}

async function openCamera(): Promise<void> {
  await tap('tab', 'Posture');
  await tap('button', 'New check-in');
  await tap('button', 'I’m ready');
  expectThat('the camera runs', camera.isRunning);
  expectSame('neither preview nor photo is mirrored', camera.mirrorModes, ['off', 'off']);
}

async function takePhoto(): Promise<void> {
  await tap('button', 'Start 10 s timer');
  await wait(11_000);
}

async function finishCheckin(): Promise<void> {
  await takePhoto();
  await tap('button', 'Confirm');
  await tap('button', 'They are');
  await takePhoto();
  await tap('button', 'Left');
  await tap('button', 'Confirm');
  await tap('button', 'They are');
  await tap('button', 'Save check-in');
  expectThat('the camera has stopped', !camera.isRunning);
  expectSame(
    'both photos are in the private folder, and nowhere else',
    disk.files.flatMap((path) => /^(.*)\/.*\.jpg$/.exec(path)?.[1] ?? []),
    ['/files/posture/kept', '/files/posture/kept']
  );
}

export async function builderAndCheckin(): Promise<void> {
  await buildRoutine();
  await openCamera();
  await finishCheckin();
}
