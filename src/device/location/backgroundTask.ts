import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { createListeners } from '../../lib/listeners';
import { colors } from '../../theme';

const TASK_NAME = 'stage-location';
const TIMER_WINDOW_MS = 50;

/** A distance interval of 0 keeps fixes coming for a crew that stands at its post. */
export const UPDATE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1_000,
  distanceInterval: 0,
};

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...UPDATE_OPTIONS,
  // The automotive activity type lets iOS snap fixes to mapped roads, which a stage may not follow.
  activityType: Location.ActivityType.OtherNavigation,
  // Documented as false by default, but true in the iOS implementation.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // With a foreground service, Android needs no "Allow all the time" permission.
  foregroundService: {
    notificationTitle: 'Watching the stage',
    notificationBody: 'Hazard alerts stay on until you leave the stage.',
    notificationColor: colors.panel,
    killServiceOnDestroy: true,
  },
};

// The system can start the bundle without any UI to run the task, so it is defined at module scope.
const taskLocations = createListeners<Location.LocationObject>();

type TaskData = { locations?: Location.LocationObject[] } | null;

TaskManager.defineTask<TaskData>(TASK_NAME, async ({ data }) => {
  // An error, such as a temporary loss of GPS, arrives without locations and does not end the task.
  data?.locations?.forEach(taskLocations.emit);
  // In the background, Android fires timers only on a frame during which a task is running.
  // Waiting for a timer lets every due retry, timeout and reconnect fire once per fix.
  await new Promise((resolve) => setTimeout(resolve, TIMER_WINDOW_MS));
});

type BackgroundTask = {
  /** Starts the task and resolves to a release function. The last release stops the task. */
  acquire: () => Promise<() => void>;
};

export function createBackgroundTask(
  onLocation: (location: Location.LocationObject) => void,
): BackgroundTask {
  let referenceCount = 0;
  let lastOperation: Promise<void> = Promise.resolve();

  /** Serialises native calls, so that a slow stop cannot end the task that a later start began. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  function stopUnusedTask(): void {
    enqueueOperation(async () => {
      if (referenceCount === 0 && (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    }).catch((error: unknown) => console.warn(`Stopping task ${TASK_NAME} failed`, error));
  }

  taskLocations.subscribe(onLocation);
  // The registration outlives a killed process and would keep the GPS on with no stage open.
  stopUnusedTask();

  return {
    async acquire() {
      await enqueueOperation(async () => {
        await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
        referenceCount += 1;
      });
      let isReleased = false;
      return () => {
        if (isReleased) return;
        isReleased = true;
        referenceCount -= 1;
        stopUnusedTask();
      };
    },
  };
}
