import type { Race, SosAlertRead } from '../src/api/generated/endpoints';
import { EVENT_ID } from './FakeRaceServer';

export function buildRace(overrides: Partial<Race> = {}): Race {
  return {
    eventId: EVENT_ID,
    eventName: 'Badwater 500',
    eventStatus: 'live',
    startDate: '2027-03-09',
    endDate: '2027-03-13',
    emergencyPhone: '+17605550100',
    competitorId: 'competitor-1',
    raceNumber: 231,
    competitorName: 'Noor Rahimi',
    categoryId: 'category-1',
    categoryName: 'Cars',
    categoryColour: '#c2410c',
    ...overrides,
  };
}

export function buildSosAlert(overrides: Partial<SosAlertRead> = {}): SosAlertRead {
  const now = new Date().toISOString();
  const vehicle = { categoryColour: '#1d4ed8', lat: 36.2, lng: -116.8, recordedAt: now };
  return {
    id: 'alert-1',
    eventId: EVENT_ID,
    eventName: 'Badwater 500',
    timeZone: 'America/Los_Angeles',
    competitorId: 'competitor-31',
    raceNumber: 31,
    name: 'Jonas Weiss',
    vehicle: 'KTM 450 Rally',
    categoryColour: '#1d4ed8',
    kind: 'medical',
    status: 'open',
    raisedAt: now,
    receivedAt: now,
    acknowledgedAt: null,
    endedAt: null,
    position: { lat: 36.2, lng: -116.8, accuracyM: 12, recordedAt: now },
    nearestVehicles: [
      {
        ...vehicle,
        competitorId: 'competitor-7',
        raceNumber: 7,
        name: 'Aiko Tanabe',
        distanceM: 1200,
      },
    ],
    medical: { bloodType: 'AB-', emergencyName: 'Anna Weiss', emergencyPhone: '+4915112345678' },
    ...overrides,
  };
}
