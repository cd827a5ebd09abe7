import '@/i18n';

import { createFinishSchema, startSchema } from './odometerSchema';

function getEndErrors(startKm: number | null, endText: string) {
  const { error } = createFinishSchema(startKm).safeParse({ odometer_end: endText });
  return error?.issues.map((issue) => issue.message) ?? [];
}

it.each(['12085', '12.085', '12,085', ' 12085 km'])('reads %p as 12085 km', (text) => {
  expect(startSchema.parse({ odometer_start: text })).toEqual({ odometer_start: 12_085 });
});

it.each([
  ['', 'Enter the odometer reading'],
  ['abc', 'Enter whole kilometres, such as 12085'],
  ['12085.5', 'Enter whole kilometres, such as 12085'],
  ['11999', "The end reading can't be less than the start reading"],
])('refuses the end reading %p', (text, expectedMessage) => {
  expect(getEndErrors(12_000, text)).toEqual([expectedMessage]);
});

it('accepts an end reading equal to the start reading', () => {
  expect(getEndErrors(12_000, '12000')).toEqual([]);
});

it('accepts an end reading for a trip that has no start reading', () => {
  expect(getEndErrors(null, '85')).toEqual([]);
});

it('does not send a stored start reading back', () => {
  const values = { odometer_start: '12,000', odometer_end: '12085' };

  expect(createFinishSchema(12_000).parse(values)).toEqual({ odometer_end: 12_085 });
});

it('refuses an end reading below a start reading typed with it', () => {
  const values = { odometer_start: '12000', odometer_end: '11990' };

  expect(createFinishSchema(null).safeParse(values).error?.issues).toMatchObject([
    { path: ['odometer_end'] },
  ]);
});
