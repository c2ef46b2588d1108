import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/screenActions';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { PagedList } from './PagedList';
import { Text } from './Text';

const onRefresh = jest.fn(async () => undefined);

function FailedList() {
  const query = usePagedQuery<{ id: string }>(['jobs'], () => Promise.reject(new Error('No response')));
  return (
    <PagedList
      query={query}
      renderItem={({ id }) => <Text>{id}</Text>}
      empty={null}
      errorTitle="Couldn't load your jobs"
      onRefresh={onRefresh}
    />
  );
}

beforeEach(() => {
  renderScreen(FailedList);
});

test('the error state names what failed', async () => {
  expect(await screen.findByText("Couldn't load your jobs")).toBeOnTheScreen();
});

test('Retry calls onRefresh, which also reloads the header', async () => {
  await pressButton('Retry');

  expect(onRefresh).toHaveBeenCalledTimes(1);
});
