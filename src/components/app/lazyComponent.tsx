/**
 * Loads a component's code when it is first shown, or earlier on request. React.lazy would
 * hold its fallback for 300 ms, even for code that is already there.
 */
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';

export type LazyComponent<Props> = ((props: Props) => ReactNode) & {
  preload: () => Promise<void>;
};

export function lazyComponent<Props extends object>(
  load: () => Promise<ComponentType<Props>>
): LazyComponent<Props> {
  let Loaded: ComponentType<Props> | undefined;

  function Lazy(props: Props): ReactNode {
    const [, setReady] = useState(!!Loaded);
    useEffect(() => {
      Lazy.preload().then(
        () => setReady(true),
        // Thrown from an updater, the error reaches the boundary.
        (error: unknown) =>
          setReady(() => {
            throw error;
          })
      );
    }, []);
    return Loaded && <Loaded {...props} />;
  }

  Lazy.preload = async (): Promise<void> => {
    Loaded ??= await load();
  };
  return Lazy;
}
