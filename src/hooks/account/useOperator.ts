/** Who runs the server, once it has said. Undefined offline, or in a build with no server. */
import { useEffect, useState } from 'react';

import type { Operator } from '../../../contract/auth';
import { fetchOperator } from '../../store/sync/account';
import { useAppDispatch } from '../store/useStore';

export function useOperator(): Operator | undefined {
  const dispatch = useAppDispatch();
  const [operator, setOperator] = useState<Operator>();
  useEffect(() => {
    dispatch(fetchOperator()).then(setOperator, () => undefined);
  }, [dispatch]);
  return operator;
}
