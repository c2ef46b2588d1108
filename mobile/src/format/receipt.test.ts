import { buildJob, CREATED_AT } from '../../test/builders';
import { buildPriceChange } from '../../test/priceBuilders';
import { buildReceipt, formatReceiptText } from './receipt';
import { removeDirectionMarks } from './text';

beforeEach(() => jest.useFakeTimers({ now: new Date(CREATED_AT), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

test('the text lists the fee, each approved price with its time, and the total', () => {
  const priceChanges = [
    buildPriceChange({ amount: 150, status: 'approved' }),
    buildPriceChange({ amount: 900, status: 'rejected' }),
    buildPriceChange({ amount: 350, status: 'approved' }),
  ];
  const job = buildJob({ status: 'closed', finalPrice: 350, totalPrice: 400, priceChanges });

  const text = removeDirectionMarks(formatReceiptText(job, buildReceipt(job)));

  expect(text.split('\n')).toEqual([
    'Mizan receipt · Plumbing',
    'Provider: Samer Odeh',
    'Completed: 10 Jan 2027',
    'Inspection fee: ₪50.00',
    'Earlier price · 10 Jan, 12:00 pm: ₪150.00',
    'Repair · 10 Jan, 12:00 pm: ₪350.00',
    'Total: ₪400.00',
  ]);
});

test('a job has no receipt before it is closed', () => {
  expect(buildReceipt(buildJob({ status: 'done', finalPrice: 150, totalPrice: 200 }))).toBeNull();
});
