import { buildCollectionSummary } from '../../../dev/fake-server/billingFixtures';
import { buildChartBars } from './chartBars';

it('shows a day from 9 am to 8 pm', () => {
  const bars = buildChartBars('day', buildCollectionSummary().byInterval);

  expect([bars[0]?.name, bars.at(-1)?.name]).toEqual(['9 am', '8 pm']);
});

it('widens a day to a late collection', () => {
  const { byInterval } = buildCollectionSummary();
  byInterval[23]!.onlinePaise = 59000;

  expect(buildChartBars('day', byInterval).at(-1)?.name).toBe('11 pm');
});
