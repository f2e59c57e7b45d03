import type { Course, CourseType } from '../../src/contract/course.ts';
import { createRandom } from '../random.ts';

export const demoCourseIdPrefix = 'demo-';

/**
 * The `baseUrl` of every seeded integration. The dev entry redirects it to the fake providers.
 * The name can never resolve (RFC 6761), so the production server reaches nothing with it.
 */
export const demoBaseUrl = 'https://demo-providers.invalid';

interface Layout {
  type: CourseType;
  holes: NonNullable<Course['holes']>;
  par: number;
  /** The typical price of the longest round. */
  greenFeeUsd: number;
}

/** The facts on which a demo course's record and its tee sheet must agree. */
export interface DemoProfile extends Layout {
  bookingWindowDays: number | null;
}

const par72: Layout = { type: 'eighteen', holes: 18, par: 72, greenFeeUsd: 78 };
const par71: Layout = { type: 'eighteen', holes: 18, par: 71, greenFeeUsd: 60 };
const resort: Layout = { type: 'eighteen', holes: 27, par: 72, greenFeeUsd: 115 };
const nine: Layout = { type: 'nine', holes: 9, par: 36, greenFeeUsd: 34 };
const executive: Layout = { type: 'executive', holes: 18, par: 60, greenFeeUsd: 38 };
const par3: Layout = { type: 'par3', holes: 9, par: 27, greenFeeUsd: 21 };
const pitchPutt: Layout = { type: 'pitchPutt', holes: 18, par: 54, greenFeeUsd: 17 };

/** Repeats along the course number, so that any cluster of courses has a similar mix. */
// prettier-ignore
const layoutCycle = [
  par72, par71, nine, par72, resort, executive, par72, par71, pitchPutt, par72,
  par72, nine, par71, resort, par72, par3, par71,
];

export function getDemoProfile(courseId: string): DemoProfile {
  const random = createRandom(`profile ${courseId}`);
  const courseNumber = Number(courseId.slice(demoCourseIdPrefix.length));
  const layout = layoutCycle[courseNumber % layoutCycle.length] ?? par72;
  return {
    ...layout,
    greenFeeUsd: layout.greenFeeUsd * random.getNumber(0.75, 1.3),
    bookingWindowDays: random.getBoolean(0.2) ? random.pickItem([5, 7, 7, 10]) : null,
  };
}
