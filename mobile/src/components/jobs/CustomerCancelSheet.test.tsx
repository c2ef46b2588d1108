import { screen } from '@testing-library/react-native';

import { buildJob } from '../../../test/builders';
import { renderScreen } from '../../../test/renderScreen';
import type { RequestStatus } from '../../api/schema';
import { CustomerCancelSheet } from './CustomerCancelSheet';

const NO_SHOW_REASON = "The provider didn't come";

async function renderSheet(status: RequestStatus): Promise<void> {
  const request = buildJob({ status });
  renderScreen(() => <CustomerCancelSheet request={request} onClose={jest.fn()} />);
  await screen.findByText('The price is too high');
}

test('suggests a no-show while the provider is on the way', async () => {
  await renderSheet('on_the_way');

  expect(screen.getByText(NO_SHOW_REASON)).toBeOnTheScreen();
});

test('does not suggest a no-show once the inspection has started', async () => {
  await renderSheet('inspecting');

  expect(screen.queryByText(NO_SHOW_REASON)).toBeNull();
});
