/**
 * Keeps check-ins and their photos in step. A photo is written before the check-in that
 * names it and deleted after it, so a kill can leave only a photo too many, never one
 * too few. Such a photo is noted beforehand, and the next launch sweeps it away.
 */
import { v4 as uuid } from 'uuid';

import type { ConfirmedDraft } from '../../services/posture/draft';
import { timestamp } from '../../services/time/clock';
import type { PostureCheckin } from '../../types/posture';
import { saveNow } from '../persistence/saveNow';
import { checkinAdded, checkinRemoved } from '../slices/checkinsSlice';
import { straysNoted, straysSettled } from '../slices/strayPhotosSlice';
import type { AppThunk } from '../types';

const photosOf = (checkin: PostureCheckin): string[] => [
  checkin.frontPhotoPath,
  checkin.sidePhotoPath,
];

/** One that will not go now holds up no other, and the next launch tries it again. */
const removePhotos =
  (names: string[]): AppThunk<Promise<unknown>> =>
  (dispatch, _getState, { photos, crashReports }) =>
    Promise.all(
      names.map((name) =>
        photos.files
          .remove(name)
          .then(() => dispatch(straysSettled([name])), crashReports.report)
      )
    );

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
    dispatch(straysNoted(photosOf(checkin)));
    await dispatch(saveNow());
    try {
      await device.photos.files.keep(photos.front, checkin.frontPhotoPath);
      await device.photos.files.keep(photos.side, checkin.sidePhotoPath);
    } catch (error) {
      await dispatch(removePhotos(photosOf(checkin)));
      throw error;
    }
    dispatch(checkinAdded(checkin));
    dispatch(straysSettled(photosOf(checkin)));
    // If this write fails, the store says so and keeps trying, so the photos must stay.
    await dispatch(saveNow());
  };

/** The photos go even if storage refuses the change: on a full phone, that makes the room for it. */
export const deleteCheckin =
  (checkin: PostureCheckin): AppThunk<Promise<void>> =>
  async (dispatch) => {
    dispatch(checkinRemoved(checkin.id));
    dispatch(straysNoted(photosOf(checkin)));
    await dispatch(saveNow());
    await dispatch(removePhotos(photosOf(checkin)));
    await dispatch(saveNow());
  };

/**
 * Deletes the temporary photos and the noted strays. That no check-in names a photo is never
 * reason enough: storage may have wrongly answered that it is empty.
 */
export const sweepPhotos =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { photos, crashReports }) => {
    const { strayPhotos } = getState();
    await photos.files.sweepTemporary().catch(crashReports.report);
    await dispatch(removePhotos(strayPhotos));
  };
