import { relativeWeekLabel, weekLabel } from './dateLabels';

test.each([
  ['2027-01-04', '4–10 January', 'This week'],
  ['2026-12-28', '28 Dec – 3 Jan', 'Last week'],
  ['2027-01-11', '11–17 January', 'Next week'],
  ['2026-10-19', '19–25 October', '11 weeks ago, 2026'],
  ['2027-03-29', '29 Mar – 4 Apr', 'In 12 weeks'],
])('the week of %s is %s, %s', (weekStart, label, relative) => {
  expect(weekLabel(weekStart)).toBe(label);
  expect(relativeWeekLabel(weekStart, '2027-01-10')).toBe(relative);
});
