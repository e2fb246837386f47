import type {
  CategoryRead,
  CompetitorRead,
  EventRead,
  StageRead,
} from '../src/api/generated/endpoints';

/** Returns a live event. An `EventRead` also serves as an `EventSummary`. */
export function buildEvent(fields: Partial<EventRead> = {}): EventRead {
  return {
    id: 'e1',
    name: 'Badwater 500',
    location: 'Death Valley',
    startDate: '2027-03-09',
    endDate: '2027-03-13',
    timeZone: 'America/Los_Angeles',
    status: 'live',
    registrationOpen: false,
    entryFee: 450,
    currency: 'USD',
    coverUrl: null,
    seriesId: null,
    series: null,
    stageCount: 0,
    currentStage: null,
    totalLengthKm: 0,
    competitorCount: 0,
    liveAt: null,
    finishedAt: null,
    paymentInstructions: '',
    emergencyPhone: null,
    infoHtml: '',
    coverMediaId: null,
    rulebookMediaId: null,
    rulebookUrl: null,
    version: 1,
    ...fields,
  };
}

export function buildStage(fields: Partial<StageRead> = {}): StageRead {
  return {
    id: 's1',
    eventId: 'e1',
    number: 1,
    name: 'Salt Pan',
    date: '2027-03-09',
    status: 'provisional',
    routeId: null,
    lengthKm: null,
    version: 1,
    ...fields,
  };
}

export function buildCategory(fields: Partial<CategoryRead> = {}): CategoryRead {
  return { id: 'cars', eventId: 'e1', name: 'Cars', colour: '#c2410c', version: 1, ...fields };
}

export function buildCompetitor(fields: Partial<CompetitorRead> = {}): CompetitorRead {
  return {
    id: 'c204',
    eventId: 'e1',
    userId: null,
    raceNumber: 204,
    name: 'Inés Carvallo',
    categoryId: 'cars',
    coDriverName: '',
    team: 'Atacama Racing',
    vehicle: 'Toyota Hilux T1+',
    nationality: 'CL',
    photoMediaId: null,
    photoUrl: null,
    version: 1,
    ...fields,
  };
}
