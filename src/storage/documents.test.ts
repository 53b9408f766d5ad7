import { createEntry } from '../../test/fakes/records';
import { serializeDocument, serializeMonthDocument } from './documents';

it('serializes a month like any other document after one of its days changed', () => {
  const month = { '2027-01-13': [createEntry({ date: '2027-01-13' })], '2027-01-14': [createEntry()] };
  serializeMonthDocument(month);
  const changedMonth = { ...month, '2027-01-14': [...month['2027-01-14'], createEntry()] };

  expect(serializeMonthDocument(changedMonth)).toBe(serializeDocument(changedMonth));
});
