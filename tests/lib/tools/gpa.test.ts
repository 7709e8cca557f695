import fc from 'fast-check';
import { calculateGpa, GRADE_POINTS, MAX_COURSE_COUNT } from '@/lib/tools/gpa';

/** Reads `B+ 3, C 4` as two courses with their credits. */
function parseCourses(text) {
  return text.split(', ').map((course) => {
    const [grade, credits] = course.split(' ');
    return { grade, credits };
  });
}

const courseArbitrary = (grades) =>
  fc.record({ grade: fc.constantFrom(...grades), credits: fc.constantFrom('0.5', '1', '3', '4') });
const gradedCoursesArbitrary = fc.array(courseArbitrary(Object.keys(GRADE_POINTS['4.0']).slice(0, -2)), {
  minLength: 1,
  maxLength: 20,
});

describe('calculateGpa', () => {
  // registrar.wsu.edu/grades-and-gpa
  it('weights grades by credits', () => {
    expect(calculateGpa({ courses: parseCourses('B+ 3, C 4, A 3') })).toMatchObject({
      gpa: '2.99',
      qualityPoints: '29.90',
      gradedCredits: '10.00',
    });
  });

  it('leaves out pass and withdrawn courses', () => {
    expect(calculateGpa({ courses: parseCourses('A 3, B 3, P 4, W 3') })).toMatchObject({
      gpa: '3.50',
      qualityPoints: '21.00',
      gradedCredits: '6.00',
    });
  });

  it('counts a failed course', () => {
    expect(calculateGpa({ courses: parseCourses('A 3, F 3') }).gpa).toBe('2.00');
  });

  it('adds earlier terms to the cumulative GPA', () => {
    expect(
      calculateGpa({ courses: parseCourses('A 4, B+ 3, A- 1.5'), priorGpa: '3.20', priorCredits: '60' }),
    ).toMatchObject({
      gpa: '3.26',
      qualityPoints: '223.45',
      gradedCredits: '68.50',
      termGpa: '3.70',
    });
  });

  it('returns null without graded credits', () => {
    expect(calculateGpa({ courses: parseCourses('P 3') })).toBeNull();
  });

  it('keeps the prior GPA when the term has no graded credits', () => {
    expect(calculateGpa({ courses: [], priorGpa: '3.2', priorCredits: '60' })).toMatchObject({
      gpa: '3.20',
      termGpa: null,
    });
  });

  it.each([
    ['4.0', 'A+ 3', '4.00'],
    ['4.3', 'A+ 3', '4.30'],
    ['10', 'O 3, A+ 3, P 2', '8.13'],
  ])('uses the points of the %s scale', (scale, courses, gpa) => {
    expect(calculateGpa({ scale, courses: parseCourses(courses) }).gpa).toBe(gpa);
  });

  it.each([
    ['3.2', { requiredGpa: '3.47', isReachable: true }],
    ['3.9', { isReachable: false, maxGpa: '3.42' }],
    ['1', { requiredGpa: '0.00', isReachable: true }],
  ])('finds the average that reaches a target of %s', (targetGpa, expected) => {
    const input = { courses: [], priorGpa: '3', priorCredits: '60', targetGpa, remainingCredits: '45' };
    expect(calculateGpa(input).target).toMatchObject(expected);
  });

  it.each([
    ['empty credits', { courses: [{ grade: 'A', credits: '' }] }],
    ['negative credits', { courses: parseCourses('A -3') }],
    ['an unknown grade', { courses: parseCourses('toString 3') }],
    ['a grade of another scale', { courses: parseCourses('O 3') }],
    ['too many courses', { courses: Array(MAX_COURSE_COUNT + 1).fill({ grade: 'A', credits: '3' }) }],
    ['a prior GPA above the scale', { priorGpa: '4.1', priorCredits: '30' }],
    ['a prior GPA that is not a number', { priorGpa: 'good', priorCredits: '30' }],
    ['a prior GPA without credits', { priorGpa: '3' }],
    ['prior credits without a GPA', { priorCredits: '30' }],
    ['a target above the scale', { targetGpa: '5', remainingCredits: '30' }],
    ['no remaining credits', { targetGpa: '3', remainingCredits: '0' }],
  ])('rejects %s', (_, changes) => {
    expect(calculateGpa({ courses: parseCourses('A 3'), ...changes })).toBeNull();
  });

  it('is unchanged by any pass and withdrawn courses', () => {
    fc.assert(
      fc.property(gradedCoursesArbitrary, fc.array(courseArbitrary(['P', 'W'])), (graded, ungraded) => {
        expect(calculateGpa({ courses: [...ungraded, ...graded] })).toEqual(
          calculateGpa({ courses: graded }),
        );
      }),
      { seed: 6 },
    );
  });

  it('lies between the lowest and the highest grade', () => {
    fc.assert(
      fc.property(gradedCoursesArbitrary, (courses) => {
        const points = courses.map(({ grade }) => Number(GRADE_POINTS['4.0'][grade]));
        const gpa = Number(calculateGpa({ courses }).gpa);
        return gpa >= Math.min(...points) && gpa <= Math.max(...points);
      }),
      { seed: 6 },
    );
  });
});
