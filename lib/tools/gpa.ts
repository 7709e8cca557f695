import * as v from 'valibot';
import { Decimal } from '@/lib/decimal';
import { createDecimalInputSchema } from './input-schemas';

export const MAX_COURSE_COUNT = 50;
export const MAX_COURSE_NAME_LENGTH = 40;

/** Each scale is named by the points of its highest grade. */
const GRADE_SCALES = ['4.0', '4.3', '10'] as const;
export type GradeScale = (typeof GRADE_SCALES)[number];

/** Maps each grade to its points, from best to worst. A grade with null does not count toward the GPA. */
export type GradePoints = Record<string, string | null>;

const FOUR_POINT_GRADES: GradePoints = {
  'A+': '4.0',
  A: '4.0',
  'A-': '3.7',
  'B+': '3.3',
  B: '3.0',
  'B-': '2.7',
  'C+': '2.3',
  C: '2.0',
  'C-': '1.7',
  'D+': '1.3',
  D: '1.0',
  'D-': '0.7',
  F: '0.0',
  P: null,
  W: null,
};

export const GRADE_POINTS: Record<GradeScale, GradePoints> = {
  '4.0': FOUR_POINT_GRADES,
  '4.3': { ...FOUR_POINT_GRADES, 'A+': '4.3' },
  // On India's 10-point scale, P is the lowest passing grade and carries points.
  '10': { O: '10', 'A+': '9', A: '8', 'B+': '7', B: '6', C: '5', P: '4', F: '0', W: null },
};

const courseSchema = v.object({
  name: v.optional(v.pipe(v.string(), v.maxLength(MAX_COURSE_NAME_LENGTH))),
  grade: v.picklist(GRADE_SCALES.flatMap((scale) => Object.keys(GRADE_POINTS[scale]))),
  credits: createDecimalInputSchema({ min: '0', max: '100' }),
});

const gradePointAverageSchema = createDecimalInputSchema({ min: '0', max: '10' });

function isOnScale(gpa: string | undefined, scale: GradeScale): boolean {
  return gpa === undefined || new Decimal(gpa).lte(scale);
}

function describeScaleLimit({ input }: { input: { scale: GradeScale } }): string {
  return `The ${input.scale} scale doesn’t go that high.`;
}

// abortPipeEarly keeps invalid fields away from the cross-field checks.
export const gpaSchema = v.config(
  v.pipe(
    v.object({
      scale: v.optional(v.picklist(GRADE_SCALES), '4.0'),
      courses: v.pipe(v.array(courseSchema), v.maxLength(MAX_COURSE_COUNT)),
      priorGpa: v.optional(gradePointAverageSchema),
      priorCredits: v.optional(createDecimalInputSchema({ min: '0', max: '1000' })),
      targetGpa: v.optional(gradePointAverageSchema),
      remainingCredits: v.optional(createDecimalInputSchema({ min: '0.5', max: '1000' })),
    }),
    v.forward(
      v.check(
        ({ scale, courses }) => courses.every(({ grade }) => grade in GRADE_POINTS[scale]),
        'Choose a grade from this scale for every course.',
      ),
      ['courses'],
    ),
    v.forward(
      v.check(({ scale, priorGpa }) => isOnScale(priorGpa, scale), describeScaleLimit),
      ['priorGpa'],
    ),
    v.forward(
      v.check(({ scale, targetGpa }) => isOnScale(targetGpa, scale), describeScaleLimit),
      ['targetGpa'],
    ),
    v.forward(
      v.check(
        ({ priorGpa, priorCredits }) => priorGpa === undefined || priorCredits !== undefined,
        'Enter the credits behind that GPA.',
      ),
      ['priorCredits'],
    ),
    v.forward(
      v.check(
        ({ priorGpa, priorCredits }) => priorCredits === undefined || priorGpa !== undefined,
        'Enter the GPA for those credits.',
      ),
      ['priorGpa'],
    ),
  ),
  { abortPipeEarly: true },
);

export type GpaTarget = {
  /** The lowest two-decimal average over the remaining credits that reaches the target; 0 when any does. */
  requiredGpa: string;
  isReachable: boolean;
  /** The cumulative GPA if every remaining credit earns the highest grade. */
  maxGpa: string;
};

/** `gpa`, `qualityPoints` and `gradedCredits` are cumulative: they include the prior GPA and credits. */
export type Gpa = {
  gpa: string;
  qualityPoints: string;
  gradedCredits: string;
  /** null when no course of this term has graded credits. */
  termGpa: string | null;
  target: GpaTarget | null;
};

type Totals = { points: Decimal; credits: Decimal };

function sumGradedCourses(courses: { grade: string; credits: string }[], gradePoints: GradePoints): Totals {
  let points = new Decimal(0);
  let credits = new Decimal(0);
  for (const course of courses) {
    const pointsPerCredit = gradePoints[course.grade];
    if (pointsPerCredit === null) continue;
    points = points.plus(Decimal.mul(pointsPerCredit, course.credits));
    credits = credits.plus(course.credits);
  }
  return { points, credits };
}

function calculateTarget(
  totals: Totals,
  targetGpa: string,
  remainingCredits: string,
  scale: GradeScale,
): GpaTarget {
  const finalCredits = totals.credits.plus(remainingCredits);
  const requiredGpa = finalCredits.times(targetGpa).minus(totals.points).div(remainingCredits);
  return {
    requiredGpa: Decimal.max(requiredGpa, 0).toFixed(2, Decimal.ROUND_UP),
    isReachable: requiredGpa.lte(scale),
    maxGpa: totals.points
      .plus(Decimal.mul(scale, remainingCredits))
      .div(finalCredits)
      .toFixed(2, Decimal.ROUND_DOWN),
  };
}

/** Also returns null for valid input without graded credits, whose mean is undefined. */
export function calculateGpa(input: v.InferInput<typeof gpaSchema>): Gpa | null {
  const parsed = v.safeParse(gpaSchema, input);
  if (!parsed.success) return null;
  const { scale, courses, priorGpa = '0', priorCredits = '0', targetGpa, remainingCredits } = parsed.output;

  const term = sumGradedCourses(courses, GRADE_POINTS[scale]);
  const totals = {
    points: term.points.plus(Decimal.mul(priorGpa, priorCredits)),
    credits: term.credits.plus(priorCredits),
  };
  if (totals.credits.isZero()) return null;
  return {
    gpa: totals.points.div(totals.credits).toFixed(2),
    qualityPoints: totals.points.toFixed(2),
    gradedCredits: totals.credits.toFixed(2),
    termGpa: term.credits.isZero() ? null : term.points.div(term.credits).toFixed(2),
    target:
      targetGpa && remainingCredits ? calculateTarget(totals, targetGpa, remainingCredits, scale) : null,
  };
}
