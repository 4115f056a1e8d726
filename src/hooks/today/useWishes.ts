/** What today's suggestion was made for. Null until there is one. */
import isEqual from 'lodash-es/isEqual';

import type { Wishes } from '../../services/suggestion/types';
import { selectWishes } from '../../store/selectors/suggestion';
import { useAppSelector } from '../store/useStore';

export const useWishes = (): Wishes | null => useAppSelector(selectWishes, isEqual);
