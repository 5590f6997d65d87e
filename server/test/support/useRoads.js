import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { createTasks } from '../../roads/planning/tasks.js';
import { readRoadFile, roadFileIn } from '../../roads/roadFile.js';
import { importBytes, sketchExtract, townPoint } from './extracts.js';

/** An empty data directory that lasts for one test. */
export function useDataDir() {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'cyclist-safety-roads-'));
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  return dataDir;
}

/** The planner's tasks, run in this thread. `between` gives a route's length to 10 m, or the refusal's code. */
export async function openPlanner(dataDir) {
  const tasks = createTasks(await readRoadFile(roadFileIn(dataDir)));
  const through = (...points) => tasks.directions({ waypoints: points.map((point) => townPoint(...point)) });
  function between(...points) {
    try {
      return Math.round(through(...points).lengthM / 10) * 10;
    } catch (error) {
      return error.code ?? error;
    }
  }
  return { ...tasks, through, between };
}

/** A planner on sketched extracts, each a list of roads, imported in turn. */
export async function useRoads(...extracts) {
  const dataDir = useDataDir();
  for (const roads of extracts) await importBytes(dataDir, sketchExtract(roads));
  return openPlanner(dataDir);
}
