import fc from 'fast-check';

import { BALL_MAX_HEIGHT, createBallFlight, getBallPose, INITIAL_BALL_POSE } from './ball';

const flight = createBallFlight(INITIAL_BALL_POSE, BALL_MAX_HEIGHT);
const poses = Array.from({ length: 5000 }, (_, elapsedMs) => getBallPose(flight, elapsedMs / 1000));

describe('a flight', () => {
  it('reaches its apex, and each rebound is lower', () => {
    const apexHeights = flight.arcs.map((_, index) =>
      Math.max(...poses.filter((pose) => pose.landingCount === index).map((pose) => pose.height)),
    );

    expect(apexHeights[0]).toBeCloseTo(BALL_MAX_HEIGHT);
    expect(apexHeights).toEqual([...apexHeights].sort((first, second) => second - first));
  });

  it('squashes the ball only on the lawn', () => {
    const squashedPoses = poses.filter(({ scaleY }) => scaleY < 1);

    expect(Math.min(...squashedPoses.map(({ scaleY }) => scaleY))).toBeCloseTo(0.7);
    expect(squashedPoses.every(({ height }) => height === 0)).toBe(true);
  });

  it('ends at rest', () => {
    expect(poses.at(-1)).toEqual({
      x: flight.endX,
      height: 0,
      scaleY: 1,
      landingCount: flight.arcs.length,
    });
  });

  it('starts at the current pose and stays in the scene for any sequence of taps', () => {
    const tapIntervalsMs = fc.array(fc.integer({ min: 0, max: 6000 }), { maxLength: 30 });
    fc.assert(
      fc.property(
        tapIntervalsMs,
        fc.integer({ min: 200, max: BALL_MAX_HEIGHT }),
        (intervalsMs, apexHeight) => {
          let pose = INITIAL_BALL_POSE;
          for (const intervalMs of intervalsMs) {
            const nextFlight = createBallFlight(pose, apexHeight);
            expect(getBallPose(nextFlight, 0).x).toBeCloseTo(pose.x);
            expect(getBallPose(nextFlight, 0).height).toBeCloseTo(pose.height);
            pose = getBallPose(nextFlight, intervalMs / 1000);
            expect(pose.height).toBeGreaterThan(-0.001);
            expect(pose.height).toBeLessThan(apexHeight + 0.001);
            expect(pose.x).toBeGreaterThan(200);
            expect(pose.x).toBeLessThan(320);
          }
        },
      ),
      { seed: 1 },
    );
  });
});
