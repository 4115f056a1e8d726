/** Clears away, at launch, the photos that an interrupted check-in left behind. */
import { useEffect } from 'react';

import { sweepPhotos } from '../../store/thunks/checkins';
import { useDevice } from '../device/useDevice';
import { useAppDispatch } from '../store/useStore';

export function usePhotoSweep(): void {
  const dispatch = useAppDispatch();
  const { crashReports } = useDevice();
  useEffect(() => {
    dispatch(sweepPhotos()).catch(crashReports.report);
  }, [dispatch, crashReports]);
}
