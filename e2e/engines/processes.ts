import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

const TICKS_PER_SECOND = 100;
const PAGE_BYTES = 4096;
/** Offsets in /proc/<pid>/stat, counted from the state field. */
const USER_TICKS = 11;
const RESIDENT_PAGES = 21;

/** Sums a field over every process that this test started. */
function total(field: number): number {
  const rows = execFileSync('ps', ['-eo', 'pid=,ppid='], { encoding: 'utf8' }).trim().split('\n');
  const pairs = rows.map((row) => row.trim().split(/\s+/).map(Number));
  const family = [process.pid];
  for (const parent of family) {
    family.push(...pairs.filter(([, ppid]) => ppid === parent).map(([pid]) => pid));
  }
  return family.slice(1).reduce((sum, pid) => {
    try {
      return (
        sum + Number(readFileSync(`/proc/${pid}/stat`, 'utf8').split(') ')[1].split(' ')[field])
      );
    } catch {
      return sum; // It has ended since `ps` listed it.
    }
  }, 0);
}

/** How many cores the browser keeps busy over the next second. */
export async function coresInUse(): Promise<number> {
  const before = total(USER_TICKS);
  await sleep(1000);
  return (total(USER_TICKS) - before) / TICKS_PER_SECOND;
}

export const residentMegabytes = () => (total(RESIDENT_PAGES) * PAGE_BYTES) / 1e6;
