import { buildPoint, buildRoute, buildWaypoint } from '../../../../test/buildRoute';
import { buildReading } from '../../../../test/FakeLocation';
import { InMemoryStorage } from '../../../../test/InMemoryStorage';
import { buildCourse } from '../course';
import { createGuidance, type Guidance } from '../createGuidance';

type Position = [eastM: number, northM?: number];

const buildPoints = (...positions: Position[]) => positions.map((each) => buildPoint(...each));
const LOOP_POINTS = buildPoints([0, 0], [4000, 0], [4000, 4000], [0, 4000], [0, 10]);

function startGuidance(route = buildRoute(), storage = new InMemoryStorage()) {
  return createGuidance(buildCourse(route), 'stage-1', storage);
}

function moveTo(guidance: Guidance, ...positions: Position[]) {
  buildPoints(...positions).forEach((point) => guidance.handleReading(buildReading(point)));
  return guidance.getState();
}

/** Drives straight from each position to the next, with a reading every 100 m or less. */
function drive(guidance: Guidance, ...positions: Position[]) {
  positions.forEach(([toEast, toNorth = 0], index) => {
    const [east, north = 0] = positions[index - 1] ?? [toEast, toNorth];
    const stepCount = Math.ceil(Math.hypot(toEast - east, toNorth - north) / 100) || 1;
    for (let step = 1; step <= stepCount; step += 1) {
      const fraction = step / stepCount;
      moveTo(guidance, [east + (toEast - east) * fraction, north + (toNorth - north) * fraction]);
    }
  });
  return guidance.getState();
}

describe('instruments', () => {
  it('gives the distance and bearing to the next waypoint, and the distance to the finish', async () => {
    const { toTarget, remainingM } = moveTo(await startGuidance(), [500]);

    expect(
      [toTarget?.distanceM, toTarget?.bearing, remainingM].map(Number).map(Math.round),
    ).toEqual([1500, 90, 9500]);
  });

  it.each([
    ['at the start', [[0]], 90],
    ['after a corner', [[0], [4000], [4000, 1000]], 0],
  ] as [string, Position[], number][])(
    'points along a loop that has no waypoints %s',
    async (_description, positions, expectedBearing) => {
      const route = buildRoute({ points: LOOP_POINTS, lengthKm: 16, waypoints: [] });

      const { toTarget } = drive(await startGuidance(route), ...positions);

      expect(Math.round(toTarget?.bearing ?? NaN) % 360).toBe(expectedBearing);
    },
  );

  it('measures the distance to the finish along a loop that has no waypoints', async () => {
    const route = buildRoute({ points: LOOP_POINTS, lengthKm: 16, waypoints: [] });

    const { toTarget } = drive(await startGuidance(route), [0], [1000]);

    expect(toTarget?.distanceM).toBeCloseTo(15_000, -1);
  });

  it('ignores a reading with an accuracy over 100 m', async () => {
    const guidance = await startGuidance();

    guidance.handleReading(buildReading({ ...buildPoint(500, 900), accuracyM: 800 }));

    expect(guidance.getState().reading).toBeNull();
  });

  it('derives the heading from the movement when the receiver gives none', async () => {
    const guidance = await startGuidance();

    [0, -30].forEach((eastM) =>
      guidance.handleReading(buildReading({ ...buildPoint(eastM), heading: null })),
    );

    expect(guidance.getState().heading).toBeCloseTo(270);
  });

  it('keeps the heading while the vehicle stands still', async () => {
    const guidance = await startGuidance();

    guidance.handleReading(buildReading({ speedKmh: 60, heading: 120 }));
    guidance.handleReading(buildReading({ speedKmh: 0, heading: 0 }));

    expect(guidance.getState().heading).toBe(120);
  });
});

describe('waypoint order', () => {
  it('passes a 90 m radius between two readings 333 m apart', async () => {
    expect(moveTo(await startGuidance(), [1833], [2166]).targetIndex).toBe(1);
  });

  it('guides a route without waypoints to its finish', async () => {
    const { target, toTarget } = moveTo(await startGuidance(buildRoute({ waypoints: [] })), [9000]);

    expect([target?.label, Math.round(toTarget?.distanceM ?? 0)]).toEqual([null, 1000]);
  });

  it('does not finish at the start of a loop', async () => {
    const guidance = await startGuidance(buildRoute({ points: LOOP_POINTS, waypoints: [] }));

    expect(drive(guidance, [0, 8], [500]).target).not.toBeNull();
  });

  it('finishes at the end of a loop', async () => {
    const guidance = await startGuidance(buildRoute({ points: LOOP_POINTS }));

    expect(drive(guidance, [0], [4000], [4000, 4000], [0, 4000], [0, 10]).target).toBeNull();
  });

  it('starts with the first waypoint after reaching the start along the end of a loop', async () => {
    const guidance = await startGuidance(buildRoute({ points: LOOP_POINTS }));

    expect(drive(guidance, [0, 3000], [0, 0], [500]).targetIndex).toBe(0);
  });

  it('counts a waypoint on a crossing only on its own pass', async () => {
    const points = buildPoints([0], [4000], [4000, 2000], [2000, 2000], [2000, -2000]);
    const waypoints = [buildWaypoint(1, 10_000, buildPoint(2000))];
    const guidance = await startGuidance(buildRoute({ points, waypoints }));

    const firstPass = drive(guidance, [0], [4000]);
    const secondPass = drive(guidance, [4000], [4000, 2000], [2000, 2000], [2000, -500]);

    expect([firstPass.targetIndex, secondPass.targetIndex]).toEqual([0, 1]);
  });

  it('follows the return leg of an out-and-back', async () => {
    const guidance = await startGuidance(
      buildRoute({ points: buildPoints([0], [5000], [0]), waypoints: [] }),
    );

    expect(drive(guidance, [0], [5000], [3000]).remainingM).toBeCloseTo(3000, -1);
  });

  it('moves on from a missed waypoint once the vehicle follows the line beyond it', async () => {
    expect(drive(await startGuidance(), [1000], [2000, 500], [3000], [3500]).targetIndex).toBe(1);
  });

  it('catches up mid-stage when the receiver repeats every position', async () => {
    const positions = [3000, 3100, 3200, 3300, 3400].flatMap((eastM): Position[] => [
      [eastM],
      [eastM],
    ]);

    expect(moveTo(await startGuidance(), ...positions).targetIndex).toBe(1);
  });

  it('skips nothing when the vehicle only crosses a later part of the line', async () => {
    expect(drive(await startGuidance(), [8000, 1000], [8000, -1000]).targetIndex).toBe(0);
  });

  it('stays on a waypoint that the crew went back to', async () => {
    const guidance = await startGuidance();
    drive(guidance, [0], [3000]);

    guidance.selectPreviousTarget();

    expect(drive(guidance, [3000], [4500]).targetIndex).toBe(0);
  });

  it('reaches a waypoint that lies away from the line', async () => {
    const waypoints = [buildWaypoint(1, 5000, buildPoint(5000, 1000))];

    expect(
      drive(await startGuidance(buildRoute({ waypoints })), [0], [5000, 1000]).targetIndex,
    ).toBe(1);
  });
});

describe('roadbook rules', () => {
  const startWithSecondWaypoint = (overrides: Parameters<typeof buildWaypoint>[2]) =>
    startGuidance(
      buildRoute({ waypoints: [buildWaypoint(1, 2000), buildWaypoint(2, 6000, overrides)] }),
    );

  it('points at a masked waypoint only within its open radius', async () => {
    const guidance = await startWithSecondWaypoint({
      guidance: 'within_open_radius',
      openRadiusM: 1000,
    });

    const outside = drive(guidance, [0], [4900]);
    const inside = drive(guidance, [5100]);

    expect([outside.toTarget, inside.isTargetMasked]).toEqual([null, false]);
  });

  it('points at an eclipse waypoint after the previous one was reached', async () => {
    const guidance = await startWithSecondWaypoint({ guidance: 'after_previous' });

    expect(drive(guidance, [0], [2500]).isTargetMasked).toBe(false);
  });

  it('masks an eclipse waypoint after the previous one was skipped', async () => {
    const guidance = await startWithSecondWaypoint({ guidance: 'after_previous' });

    guidance.selectNextTarget();

    expect(moveTo(guidance, [2500]).isTargetMasked).toBe(true);
  });

  it('never guides to a control waypoint', async () => {
    const guidance = await startWithSecondWaypoint({ guidance: 'never' });

    expect(drive(guidance, [0], [2500]).target?.label).toBeNull();
  });
});

describe('off-route warning', () => {
  it.each([
    [195, false],
    [205, true],
  ])('at %d m from the middle of a long edge is %s', async (offsetM, isOffRoute) => {
    expect(moveTo(await startGuidance(), [5000, offsetM]).toRoute !== null).toBe(isOffRoute);
  });

  it('points the way back', async () => {
    const { toRoute } = moveTo(await startGuidance(), [3000, 250]);

    expect([toRoute?.distanceM, toRoute?.bearing].map(Number).map(Math.round)).toEqual([250, 180]);
  });

  it('does not flicker at the threshold', async () => {
    const guidance = await startGuidance();

    const warnings = [205, 195, 205, 160, 140].map(
      (offsetM) => moveTo(guidance, [3000, offsetM]).toRoute !== null,
    );

    expect(warnings).toEqual([true, true, true, true, false]);
  });

  it('warns in the gap between two segments', async () => {
    const route = buildRoute({
      points: buildPoints([0], [1000], [9000], [10_000]),
      segmentStartIndexes: [0, 2],
    });

    expect(moveTo(await startGuidance(route), [5000]).toRoute).not.toBeNull();
  });

  it('never warns on a route of waypoints only', async () => {
    expect(
      moveTo(await startGuidance(buildRoute({ hasLine: false })), [3000, 900]).toRoute,
    ).toBeNull();
  });
});

describe('saved progress', () => {
  async function driveAndRestart(routeAfterRestart = buildRoute()) {
    const storage = new InMemoryStorage();
    drive(await startGuidance(buildRoute(), storage), [0], [3000]);
    return (await startGuidance(routeAfterRestart, storage)).getState();
  }

  it('survives a restart', async () => {
    expect((await driveAndRestart()).targetIndex).toBe(1);
  });

  it('is discarded when the line has changed', async () => {
    expect((await driveAndRestart(buildRoute({ points: LOOP_POINTS }))).targetIndex).toBe(0);
  });
});
