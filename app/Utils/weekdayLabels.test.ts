import { weekdaysLabel } from './weekdayLabels';

test.each([
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[7, 6], 'Sat, Sun'],
  [[3], 'Wed'],
  [[1, 2, 3, 5, 6], 'Mon–Wed, Fri, Sat'],
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
])('%j reads as %s', (weekdays, label) => {
  expect(weekdaysLabel(weekdays)).toBe(label);
});
