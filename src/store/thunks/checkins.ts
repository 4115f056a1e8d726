/**
 * Keeps check-ins and their photos in step. A photo is written before the check-in that
 * names it and deleted after it, so a kill can leave only a photo too many, never one
 * too few. The next launch sweeps that one away.
 */
import { v4 as uuid } from 'uuid';

import type { ConfirmedDraft } from '../../services/posture/draft';
import { timestamp } from '../../services/time/clock';
import type { Device } from '../../types/device';
import type { PostureCheckin } from '../../types/posture';
import { saveNow } from '../persistence/saveNow';
import { selectCheckins } from '../selectors/checkins';
import { checkinAdded, checkinRemoved } from '../slices/checkinsSlice';
import type { AppThunk } from '../types';

const photosOf = (checkin: PostureCheckin): string[] => [
  checkin.frontPhotoPath,
  checkin.sidePhotoPath,
];

/** One that will not go now holds up no other, and the next launch tries it again. */
async function removePhotos(names: string[], device: Device): Promise<void> {
  await Promise.all(
    names.map((name) =>
      device.photos.files.remove(name).catch(device.crashReports.report)
    )
  );
}

/** Rejects, with nothing kept, when a photo cannot be written. */
export const saveCheckin =
  ({ photos, reading }: ConfirmedDraft): AppThunk<Promise<void>> =>
  async (dispatch, _getState, device) => {
    const id = uuid();
    const checkin: PostureCheckin = {
      id,
      takenAt: timestamp(device.clock),
      localTime: device.clock.localTime(),
      frontPhotoPath: `${id}-front.jpg`,
      sidePhotoPath: `${id}-side.jpg`,
      ...reading,
    };
    try {
      await device.photos.files.keep(photos.front, checkin.frontPhotoPath);
      await device.photos.files.keep(photos.side, checkin.sidePhotoPath);
    } catch (error) {
      await removePhotos(photosOf(checkin), device);
      throw error;
    }
    dispatch(checkinAdded(checkin));
    // If this write fails, the store says so and keeps trying, so the photos must stay.
    await dispatch(saveNow());
  };

/** Resolves with false, and leaves the check-in whole, when storage refuses the change. */
export const deleteCheckin =
  (checkin: PostureCheckin): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, device) => {
    dispatch(checkinRemoved(checkin.id));
    const saved = await dispatch(saveNow());
    if (saved) {
      await removePhotos(photosOf(checkin), device);
    } else {
      dispatch(checkinAdded(checkin));
    }
    return saved;
  };

/** Deletes every temporary photo, and every kept one that no check-in names. */
export const sweepPhotos =
  (): AppThunk<Promise<void>> => async (_dispatch, getState, device) => {
    const { files } = device.photos;
    await files.sweepTemporary().catch(device.crashReports.report);
    const names = await files.list();
    const wanted = new Set(selectCheckins(getState()).flatMap(photosOf));
    await removePhotos(
      names.filter((name) => !wanted.has(name)),
      device
    );
  };
