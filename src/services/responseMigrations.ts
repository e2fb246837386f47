/** Converts a saved body to its endpoint's next shape. Declare `data` as the previous shape. */
export type ResponseMigration = (data: never) => unknown;

/**
 * By endpoint name, oldest first. A saved response's version is the number of migrations that its
 * endpoint had when it was saved, so a list is only ever appended to. For example:
 *
 *     getStage: [(stage: object) => ({ liaisonKm: null, ...stage })],
 */
export const RESPONSE_MIGRATIONS: Record<string, ResponseMigration[]> = {};
