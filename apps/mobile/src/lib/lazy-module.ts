import { useEffect, useState } from "react";
import { useIsOnline } from "./offline/connectivity";
import { Store } from "./store";
import { useStore } from "./use-store";

/**
 * A large module that several routes need. Imported statically, it would go into the web export's
 * common chunk, which loads before Sign-in. Unlike React.lazy, it renders at once when preloaded.
 */
export class LazyModule<Exports> {
  readonly exports = new Store<Exports | undefined>(undefined);

  constructor(private readonly importModule: () => Promise<Exports>) {}

  async loadExports(): Promise<void> {
    if (!this.exports.getValue()) this.exports.setValue(await this.importModule());
  }
}

/** A failed download is repeated when the connection returns. */
export function useLazyModule<Exports>(lazyModule: LazyModule<Exports>): {
  exports: Exports | undefined;
  hasFailed: boolean;
} {
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    lazyModule.loadExports().catch(() => setHasFailed(true));
  }, [lazyModule, isOnline]);
  return { exports: useStore(lazyModule.exports), hasFailed };
}
