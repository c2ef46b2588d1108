import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderScreen';
import { fillField } from '../../../test/screenActions';
import { ReasonSheet } from './ReasonSheet';

function ScreenWithSheet() {
  return (
    <ReasonSheet
      title="Cancel?"
      confirmLabel="Confirm"
      suggestions={['Road closed', 'Too far']}
      onConfirm={jest.fn()}
      onClose={jest.fn()}
    />
  );
}

test.each([
  ['', 'Road closed'],
  ['Too far', 'Road closed'],
  ['I will call tomorrow', 'I will call tomorrow\nRoad closed'],
  ['I will call tomorrow\nToo far', 'I will call tomorrow\nRoad closed'],
  ['Road closed until noon', 'Road closed until noon'],
])('the suggestion "Road closed" turns reason=%j into %j', async (reason, expectedReason) => {
  renderScreen(ScreenWithSheet);
  await fillField('Reason', reason);

  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Road closed' })));

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue(expectedReason, { normalizer: (text) => text });
});
