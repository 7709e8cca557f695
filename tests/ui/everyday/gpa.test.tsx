import { screen } from 'expo-router/testing-library';
import { MAX_COURSE_COUNT } from '@/lib/tools/gpa';
import { pressControl } from '../../support/press-control';
import { enterText, GERMAN_SERVICES, getHeadline, renderTool } from './tool-driver';

const CALCULUS = { name: 'Calculus', grade: 'A-', credits: '3' };
const BIOLOGY = { name: 'Biology', grade: 'C', credits: '3' };

test('keeps an added course across a relaunch', async () => {
  const app = await renderTool('gpa', { courses: [BIOLOGY] });
  await pressControl('Add a course');
  enterText('Course 2 name', 'Statistics');
  await app.relaunch();

  expect(screen.getByLabelText('Course 2 name')).toHaveDisplayValue('Statistics');
  expect(getHeadline()).toHaveTextContent('3.00');
});

test('removes the chosen course', async () => {
  await renderTool('gpa', { courses: [CALCULUS, BIOLOGY] });
  await pressControl('Remove Calculus');

  expect(screen.getByLabelText('Course 1 name')).toHaveDisplayValue('Biology');
  expect(getHeadline()).toHaveTextContent('2.00');
});

test('shows a dash when the only course is withdrawn', async () => {
  await renderTool('gpa', { courses: [BIOLOGY] });
  await pressControl('Course 1 grade: C');
  await pressControl('W, Withdrawn', 'radio');

  expect(getHeadline()).toHaveTextContent('—');
  expect(screen.getByText('Add a course with a grade that counts.')).toBeOnTheScreen();
});

test('marks a grade that the chosen scale lacks', async () => {
  await renderTool('gpa', { courses: [CALCULUS] });
  await pressControl('10-point', 'radio');

  expect(getHeadline()).toHaveTextContent('—');
  expect(screen.getByText('Not on this scale.')).toBeOnTheScreen();
});

test('asks for the credits of a prior GPA', async () => {
  await renderTool('gpa', { priorGpa: '3.2' });

  expect(screen.getByText('Enter the credits behind that GPA.')).toBeOnTheScreen();
});

test('states the average that reaches a target', async () => {
  await renderTool('gpa', { courses: [BIOLOGY], targetGpa: '3', remainingCredits: '6' });
  await pressControl('Reach a target GPA');

  expect(screen.getByText(/You need to average 3\.50/)).toBeOnTheScreen();
});

test('disables adding at the course limit', async () => {
  await renderTool('gpa', { courses: Array(MAX_COURSE_COUNT).fill(BIOLOGY) });

  expect(screen.getByLabelText('The limit is 50 courses')).toBeDisabled();
});

test('reads German half credits', async () => {
  await renderTool('gpa', { courses: [CALCULUS, BIOLOGY] }, GERMAN_SERVICES);
  enterText('Course 2 credits', '1,5');

  expect(getHeadline()).toHaveTextContent('3,13');
});
