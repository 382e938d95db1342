import { toDegrees, toRadians } from '@drawbar/app/src/domain/geometry/angles';
import { createLocalProjection } from '@drawbar/app/src/domain/geometry/localProjection';
import { KMH_PER_MPS } from '@drawbar/app/src/domain/units/units';
import EventEmitter from 'eventemitter3';

import { createRouteFollower } from './createRouteFollower';
import { planFieldRoute } from './planFieldRoute';
import { advancePose, projectBoundary, wrapPositiveAngle } from './planarGeometry';
import { roundPolyline, sampleRoute } from './routeSegments';

const WHEELBASE_M = 2.9;
const MAX_STEP_M = 0.25;
const DEFAULT_TRACK_RADIUS_M = 12;
/** Beyond this distance from its origin the local plane is replaced, since it distorts headings. */
const MAX_PLANE_RADIUS_M = 5000;

/**
 * Creates a tractor whose pose is that of the antenna, above the rear axle. The pose is integrated
 * on demand, so it is exact at any instant. Emits 'moved' (pose, stepM) for each step, 'placed'
 * (pose) after a discontinuity, and 'routeFinished'.
 */
export function createTractor({ clock, origin, accelerationMps2 = Infinity }) {
  const events = new EventEmitter();
  let projection = createLocalProjection(origin);
  let pose = { eastM: 0, northM: 0, headingRad: 0 };
  let follower = null;
  let updatedAtMs = clock.getMonotonicMs();
  let velocityMps = 0;
  let odometerM = 0;
  const controls = { speedKmh: 0, steeringDeg: 0, isReversing: false };

  function integrateVelocity(elapsedS) {
    const targetMps = (controls.speedKmh / KMH_PER_MPS) * (controls.isReversing ? -1 : 1);
    const differenceMps = targetMps - velocityMps;
    const rampS = Math.abs(differenceMps) / accelerationMps2;
    const startMps = velocityMps;
    if (rampS <= elapsedS) {
      velocityMps = targetMps;
      return targetMps * elapsedS - (differenceMps * rampS) / 2;
    }
    velocityMps += (differenceMps * elapsedS) / rampS;
    return ((startMps + velocityMps) * elapsedS) / 2;
  }

  function moveBy(stepM) {
    const curvaturePerM = Math.tan(toRadians(controls.steeringDeg)) / WHEELBASE_M;
    if (follower && follower.getDistanceM() + stepM < 0) follower = null;
    pose = follower ? follower.advance(stepM) : advancePose(pose, stepM, curvaturePerM);
    odometerM += Math.abs(stepM);
    events.emit('moved', pose, stepM);
    if (follower && follower.getDistanceM() >= follower.lengthM) {
      follower = null;
      controls.speedKmh = 0;
      velocityMps = 0;
      events.emit('routeFinished');
    }
  }

  function updatePose() {
    const nowMs = clock.getMonotonicMs();
    const distanceM = integrateVelocity((nowMs - updatedAtMs) / 1000);
    updatedAtMs = nowMs;
    const stepCount = Math.ceil(Math.abs(distanceM) / MAX_STEP_M);
    const isOnRoute = follower !== null;
    for (let step = 0; step < stepCount && isOnRoute === (follower !== null); step += 1) {
      moveBy(distanceM / stepCount);
    }
    return pose;
  }

  function setControls(changes) {
    updatePose();
    Object.assign(controls, changes);
    updatePose();
  }

  function centerPlaneNear(position) {
    updatePose();
    const { eastM, northM } = projection.toLocal(position);
    if (Math.hypot(eastM, northM) > MAX_PLANE_RADIUS_M)
      projection = createLocalProjection(position);
  }

  function startRoute(segments, { speedKmh = controls.speedKmh, steeringErrorM = 0 }) {
    follower = createRouteFollower({ segments, steeringErrorM });
    pose = follower.advance(0);
    events.emit('placed', pose);
    setControls({ speedKmh, steeringDeg: 0, isReversing: false });
  }

  return {
    events,
    updatePose,
    getProjection: () => projection,
    getSpeedMps: () => Math.abs(velocityMps),
    setSpeed: (speedKmh) => setControls({ speedKmh }),
    setReverse: (isReversing) => setControls({ isReversing }),

    /** Sets the front wheel angle, positive to the right, and leaves the route. */
    setSteering(steeringDeg) {
      setControls({ steeringDeg });
      follower = null;
    },

    /** Moves the tractor at once and leaves the route. The speed is kept. */
    teleportTo({ lat, lon, headingDeg = toDegrees(pose.headingRad) }) {
      centerPlaneNear({ lat, lon });
      follower = null;
      controls.steeringDeg = 0;
      pose = { ...projection.toLocal({ lat, lon }), headingRad: toRadians(headingDeg) };
      events.emit('placed', pose);
    },

    /** Moves to the first of `points` (`{lat, lon}`), drives through them and stops at the last. */
    driveTrack({ points, turnRadiusM = DEFAULT_TRACK_RADIUS_M, ...options }) {
      centerPlaneNear(points[0]);
      const localPoints = points.map((point) => projection.toLocal(point));
      startRoute(roundPolyline(localPoints, turnRadiusM), options);
    },

    /** Moves to a corner of `boundary` (GeoJSON) and drives the headland, then the passes. */
    workField({ boundary, widthM, hasHeadlandLap, ...options }) {
      const [lon, lat] = boundary.coordinates.flat(Infinity);
      centerPlaneNear({ lat, lon });
      const polygons = projectBoundary(boundary, projection);
      startRoute(planFieldRoute({ polygons, widthM, hasHeadlandLap }), options);
    },

    sampleRoute: () => (follower ? sampleRoute(follower.segments) : []),

    getState() {
      updatePose();
      return {
        ...projection.toGeographic(pose),
        headingDeg: toDegrees(wrapPositiveAngle(pose.headingRad)),
        speedKmh: Math.abs(velocityMps) * KMH_PER_MPS,
        targetSpeedKmh: controls.speedKmh,
        steeringDeg: controls.steeringDeg,
        isReversing: controls.isReversing,
        odometerM,
        route: follower && { distanceM: follower.getDistanceM(), lengthM: follower.lengthM },
      };
    },
  };
}
