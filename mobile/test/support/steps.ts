import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Course } from '@/api/generated';
import { courses } from '../stubApi/fixtures';
import { buildOrigin } from './builders';
import { renderApp, type RenderAppOptions } from './renderApp';
import { serializeStorage } from './storage';

type Name = string | RegExp;

interface OpenAppOptions extends RenderAppOptions {
  /** The initial content of storage, by name. */
  stored?: Record<string, unknown>;
}

/** The label of a tee time starts with its time and round length. */
const teeTimeLabel = /^\d\d:\d\d, \d+ holes/;

/** The options for a golfer whose last search was around the phone. */
export const deviceSearchOptions = {
  stored: { origin: { ...buildOrigin(), label: '', source: 'device' } },
  phone: { locationPermission: 'granted' },
};

/** Opens the app as a returning golfer, whose last search was in Marbella. */
export function openApp({ stored, ...options }: OpenAppOptions = {}) {
  const storedValues = serializeStorage({ origin: buildOrigin(), ...stored });
  return renderApp({ courses: [courses.golfSur], storedValues, ...options });
}

export async function waitForResults() {
  await screen.findByText(/courses? with times|contact (it|them) to book/);
}

export async function openResults(options: OpenAppOptions = {}) {
  const app = await openApp(options);
  await waitForResults();
  return app;
}

export async function openCourse(course: Course, options: OpenAppOptions = {}) {
  const app = await openApp({ courses: [course], path: `/course/${course.id}`, ...options });
  await screen.findByRole('heading', { name: course.name });
  return app;
}

export async function pressControl(name: Name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function openTab(name: string) {
  fireEvent.press(await screen.findByLabelText(name));
}

export async function openFilters() {
  await pressControl(/^Filters, /);
  await screen.findByRole('heading', { name: 'Filters' });
}

/** Selects one option of the Filters sheet and applies it. */
export async function applyFilter(name: Name, role: 'radio' | 'checkbox') {
  await openFilters();
  await pressControl(name, role);
  await pressControl('Apply');
}

export async function setControlValue(label: string, value: number | boolean) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

export async function typePlace(query: string) {
  fireEvent.changeText(await screen.findByLabelText('Search for a place'), query);
}

export async function changePlace(query: string, suggestion: Name) {
  await pressControl(/^Change place, /);
  await typePlace(query);
  await pressControl(suggestion);
}

/** Jest has no touch system, so this starts at the row's callback for a recognized swipe. */
export async function swipeToDelete(name: string) {
  let row = await screen.findByText(name);
  while (!row.props.swipeGestureBegan) row = row.parent;
  await act(async () => row.props.swipeGestureBegan());
  await pressControl(`Delete ${name}`);
}

export async function pullToRefresh() {
  const { refreshControl } = screen.getByTestId('results-list').props;
  await act(async () => refreshControl.props.onRefresh());
}

export function getCourseNames(): string[] {
  return screen.queryAllByTestId('course-name').map((name) => name.props.children);
}

export async function expectCourses(...expectedCourses: Course[]) {
  await waitFor(() => expect(getCourseNames()).toEqual(expectedCourses.map(({ name }) => name)));
}

export function getTeeTimeButtons() {
  return screen.queryAllByLabelText(teeTimeLabel);
}

export function expectTimesDisabled() {
  for (const button of screen.getAllByLabelText(teeTimeLabel)) expect(button).toBeDisabled();
}

export function getTeeTimeLabels(): string[] {
  return getTeeTimeButtons().map((button) => button.props.accessibilityLabel);
}

export function getTimes(): string[] {
  return getTeeTimeLabels().map((label) => label.slice(0, 5));
}

export async function expectTimes(...expectedTimes: string[]) {
  await waitFor(() => expect(getTimes()).toEqual(expectedTimes));
}
