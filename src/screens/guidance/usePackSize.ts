import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { requestPack } from '../../services/packs/requestPack';

/** Has the server build the route's pack, and returns its size once that is known. */
export function usePackSize(routeId: string): number | undefined {
  const { http } = useServices();
  const [sizeBytes, setSizeBytes] = useState<number>();

  useEffect(() => {
    const controller = new AbortController();
    requestPack(http, routeId, { signal: controller.signal }).then(
      (pack) => setSizeBytes(pack.sizeBytes),
      // The download makes the same request, and reports its failure.
      () => undefined,
    );
    return () => controller.abort();
  }, [http, routeId]);

  return sizeBytes;
}
