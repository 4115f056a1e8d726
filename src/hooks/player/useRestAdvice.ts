/** What the rest before a movement tells her to take care over. Often nothing. */
import { usePlayerValue } from './usePlayer';
import { restAdvice } from '../../services/player/advice';
import { segmentOf } from '../../services/player/progress';
import { useAppSelector } from '../store/useStore';

export function useRestAdvice(): string {
  const care = useAppSelector((state) => state.care);
  const from = usePlayerValue((state) => state.progress.position);
  return restAdvice(from, usePlayerValue(segmentOf), care);
}
