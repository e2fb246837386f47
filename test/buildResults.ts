import type {
  ChampionshipStanding,
  PenaltyRead,
  ResultRow,
  ResultTable,
  Standings,
  TimingSheet,
  TimingSheetRow,
} from '../src/api/generated/endpoints';

export const MINUTE_MS = 60_000;

function buildIdentity(raceNumber: number) {
  return { competitorId: `c${raceNumber}`, raceNumber, categoryId: 'cars' };
}

export function buildCompetitorSummary(raceNumber: number) {
  const name = `Driver ${raceNumber}`;
  return { ...buildIdentity(raceNumber), name, colour: '#c2410c', vehicle: 'Hilux' };
}

/** By default the rank equals `raceNumber`, and each rank is one minute behind the previous. */
export function buildResultRow(raceNumber: number, fields: Partial<ResultRow> = {}): ResultRow {
  return {
    ...buildCompetitorSummary(raceNumber),
    rank: raceNumber,
    status: 'finished',
    totalMs: (59 + raceNumber) * MINUTE_MS,
    gapMs: (raceNumber - 1) * MINUTE_MS,
    penaltyMs: 0,
    rankChange: null,
    ...fields,
  };
}

export function buildResultTable(fields: Partial<ResultTable> = {}): ResultTable {
  const rows = [1, 2, 3].map((raceNumber) => buildResultRow(raceNumber));
  return {
    stageId: 's1',
    status: 'provisional',
    fractionDigits: 0,
    missingCount: 0,
    rows,
    ...fields,
  };
}

export function buildPenalty(fields: Partial<PenaltyRead> = {}): PenaltyRead {
  return {
    id: 'p1',
    stageId: 's1',
    competitorId: 'c1',
    durationMs: 2 * MINUTE_MS,
    reason: 'Speeding',
    createdAt: '2027-03-09T18:00:00Z',
    ...fields,
  };
}

export function buildStanding(position: number, points: number): ChampionshipStanding {
  const identity = buildIdentity(position);
  return {
    ...identity,
    position,
    points,
    competitorName: `Driver ${position}`,
    winCount: 0,
    rounds: [{ competitorId: identity.competitorId, rank: position, points }],
    entryIds: [identity.competitorId],
  };
}

export function buildStandings(rows = [buildStanding(1, 30), buildStanding(2, 25)]): Standings {
  return {
    name: 'Desert Series',
    rounds: [{ eventId: 'e1', name: 'Badwater 500', status: 'finished' }],
    categories: rows.length > 0 ? [{ name: 'Cars', colour: '#c2410c', rows }] : [],
  };
}

export function buildTimingRow(
  raceNumber: number,
  fields: Partial<TimingSheetRow> = {},
): TimingSheetRow {
  return {
    ...buildCompetitorSummary(raceNumber),
    startAt: null,
    hasRetired: false,
    status: null,
    timeMs: null,
    penaltyMs: 0,
    version: 0,
    authorName: null,
    ...fields,
  };
}

export function buildTimingSheet(fields: Partial<TimingSheet> = {}): TimingSheet {
  return {
    stageId: 's1',
    eventId: 'e1',
    number: 1,
    name: 'Salt Pan',
    status: 'provisional',
    version: 1,
    timeZone: 'America/Los_Angeles',
    rows: [buildTimingRow(1), buildTimingRow(2)],
    ...fields,
  };
}
