import type { Services } from '../../services/getServices';

/** Removes the packs of unreleased routes whenever the user is not an organizer. */
export function syncPackAccess({ session, offlinePacks, serverClock }: Services): () => void {
  const pendingStageIds = new Set<string>();

  function removeRestrictedPacks() {
    const { status, user } = session.getState();
    if (status === 'unknown' || user?.role === 'organizer') return;

    for (const { stageId, restrictedUntil } of Object.values(offlinePacks.getState().packs)) {
      const isRestricted = restrictedUntil && Date.parse(restrictedUntil) > serverClock.getTime();
      // A removal changes the packs' state, which calls this function again.
      if (!isRestricted || pendingStageIds.has(stageId)) continue;
      pendingStageIds.add(stageId);
      offlinePacks
        .remove(stageId)
        .catch((error: unknown) => console.warn(`Failed to remove pack stageId=${stageId}`, error))
        .finally(() => pendingStageIds.delete(stageId));
    }
  }

  // The packs' subscription covers the restore, and a download that ends after the sign-out.
  const subscriptions = [
    session.subscribe(removeRestrictedPacks),
    offlinePacks.subscribe(removeRestrictedPacks),
  ];
  void offlinePacks.restore();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
