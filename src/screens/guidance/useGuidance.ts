import { useEffect, useState } from 'react';

import type { RouteRead } from '../../api/generated/endpoints';
import { useAdapters } from '../../hooks/useAdapters';
import { buildCourse } from '../../services/guidance/course';
import { createGuidance, type Guidance } from '../../services/guidance/createGuidance';

/** Returns guidance on `route`, or null until its saved progress has been read. */
export function useGuidance(route: RouteRead | undefined): Guidance | null {
  const { storage } = useAdapters();
  const [guidance, setGuidance] = useState<Guidance | null>(null);

  useEffect(() => {
    if (!route) return;
    let isCurrent = true;
    void createGuidance(buildCourse(route), route.stageId, storage).then((created) => {
      if (isCurrent) setGuidance(created);
    });
    return () => void (isCurrent = false);
  }, [route, storage]);

  return route ? guidance : null;
}
