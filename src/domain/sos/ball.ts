/** Lengths are in scene units, times in seconds, and heights are measured up from the lawn. */
export const BALL_RADIUS = 27;
export const BALL_MAX_HEIGHT = 340;

/** The x coordinates between which the ball travels, to the right of the companion. */
const LEFT_X = 212;
const RIGHT_X = 304;
const GRAVITY = 1500;
const RESTITUTION = 0.66;
const CONTACT_SECONDS = 0.09;
/** A slower rebound ends the flight. */
const REBOUND_MIN_SPEED = 110;
const MAX_SPEED = Math.sqrt(2 * GRAVITY * BALL_MAX_HEIGHT);
const MAX_SQUASH = 0.3;
const MAX_STRETCH = 0.06;

export interface BallPose {
  x: number;
  height: number;
  /** Below 1 while the ball is squashed against the lawn. */
  scaleY: number;
  landingCount: number;
}

/** One parabola, which is followed by `CONTACT_SECONDS` on the lawn. */
interface Arc {
  startHeight: number;
  launchSpeed: number;
  impactSpeed: number;
}

export interface BallFlight {
  startX: number;
  endX: number;
  arcs: Arc[];
  durationSeconds: number;
}

export const INITIAL_BALL_POSE: BallPose = { x: 240, height: 0, scaleY: 1, landingCount: 0 };

function getAirSeconds({ launchSpeed, impactSpeed }: Arc): number {
  'worklet';
  return (launchSpeed + impactSpeed) / GRAVITY;
}

/** Returns the flight of a ball that is hit at `pose`, up to `apexHeight` and to the far side. */
export function createBallFlight({ x, height }: BallPose, apexHeight: number): BallFlight {
  const arcs: Arc[] = [];
  let impactSpeed = Math.sqrt(2 * GRAVITY * Math.max(apexHeight, height));
  const launchSpeed = Math.sqrt(2 * GRAVITY * Math.max(0, apexHeight - height));
  arcs.push({ startHeight: height, launchSpeed, impactSpeed });
  while (impactSpeed * RESTITUTION >= REBOUND_MIN_SPEED) {
    impactSpeed *= RESTITUTION;
    arcs.push({ startHeight: 0, launchSpeed: impactSpeed, impactSpeed });
  }
  return {
    startX: x,
    endX: x < (LEFT_X + RIGHT_X) / 2 ? RIGHT_X : LEFT_X,
    arcs,
    durationSeconds: arcs.reduce((sum, arc) => sum + getAirSeconds(arc) + CONTACT_SECONDS, 0),
  };
}

/** Returns the pose `elapsedSeconds` into `flight`. After its end the ball is at rest. */
export function getBallPose(flight: BallFlight, elapsedSeconds: number): BallPose {
  'worklet';
  const { startX, endX, arcs, durationSeconds } = flight;
  // Friction reduces the horizontal speed linearly, to zero at the end of the flight.
  const remainingFraction = Math.max(0, 1 - elapsedSeconds / durationSeconds);
  const x = endX + (startX - endX) * remainingFraction ** 2;

  let seconds = elapsedSeconds;
  let landingCount = 0;
  for (const arc of arcs) {
    const contactSeconds = seconds - getAirSeconds(arc);
    if (contactSeconds < 0) {
      const height = arc.startHeight + arc.launchSpeed * seconds - (GRAVITY * seconds ** 2) / 2;
      const speed = Math.abs(arc.launchSpeed - GRAVITY * seconds);
      return { x, height, scaleY: 1 + (MAX_STRETCH * speed) / MAX_SPEED, landingCount };
    }
    landingCount += 1;
    if (contactSeconds < CONTACT_SECONDS) {
      const compression = Math.sin((Math.PI * contactSeconds) / CONTACT_SECONDS);
      const scaleY = 1 - (MAX_SQUASH * compression * arc.impactSpeed) / MAX_SPEED;
      return { x, height: 0, scaleY, landingCount };
    }
    seconds = contactSeconds - CONTACT_SECONDS;
  }
  return { x, height: 0, scaleY: 1, landingCount };
}
