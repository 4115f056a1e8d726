/** The screens that load native libraries which no other screen does: the builder and the camera. */
import { expectSame, expectThat } from './expect';
import { camera } from '../modules/camera';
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

export async function builderAndCamera(): Promise<void> {
  await buildRoutine();
  await openCamera();
}
