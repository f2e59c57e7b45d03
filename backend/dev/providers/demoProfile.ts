import type { Course, CourseType } from '../../src/contract/course.ts';
import { createRandom } from './random.ts';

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

const weightedLayouts: [weight: number, layout: Layout][] = [
  [7, { type: 'eighteen', holes: 18, par: 72, greenFeeUsd: 78 }],
  [3, { type: 'eighteen', holes: 18, par: 71, greenFeeUsd: 62 }],
  [1, { type: 'eighteen', holes: 18, par: 70, greenFeeUsd: 50 }],
  [1, { type: 'eighteen', holes: 27, par: 72, greenFeeUsd: 105 }],
  [1, { type: 'eighteen', holes: 36, par: 72, greenFeeUsd: 130 }],
  [3, { type: 'nine', holes: 9, par: 36, greenFeeUsd: 34 }],
  [2, { type: 'executive', holes: 18, par: 60, greenFeeUsd: 38 }],
  [1, { type: 'par3', holes: 9, par: 27, greenFeeUsd: 21 }],
  [1, { type: 'pitchPutt', holes: 18, par: 54, greenFeeUsd: 17 }],
];
const layouts = weightedLayouts.flatMap(([weight, layout]) => Array<Layout>(weight).fill(layout));

export function getDemoProfile(courseId: string): DemoProfile {
  const random = createRandom(`profile ${courseId}`);
  const layout = random.pickItem(layouts);
  return {
    ...layout,
    greenFeeUsd: layout.greenFeeUsd * random.getNumber(0.75, 1.3),
    bookingWindowDays: random.getBoolean(0.2) ? random.pickItem([5, 7, 7, 10]) : null,
  };
}
