import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { buildJob, buildOffer, CREATED_AT } from '../../test/builders';
import { renderScreen } from '../../test/renderScreen';
import { fillField, pressButton } from '../../test/screenActions';
import type { ReviewResponse } from '../api/schema';
import { requestCurrentPosition } from '../services/currentPosition';
import { DelaySheet } from './jobs/DelaySheet';
import { PriceSheet } from './jobs/PriceSheet';
import { ReviewReplySheet } from './jobs/ReviewReplySheet';
import { ReportFormSheet } from './moderation/ReportFormSheet';
import { PinSheet } from './newRequest/PinSheet';
import { RejectSheet } from './reviewer/DecisionSheets';
import { RatingSheet } from './reviews/RatingSheet';

jest.mock('../services/currentPosition');

const REVIEW: ReviewResponse = {
  id: 'review-1',
  requestId: 'r1',
  providerId: 'p1',
  stars: 4,
  comment: 'Clean work',
  reply: null,
  isHidden: false,
  createdAt: CREATED_AT,
};

const onClose = jest.fn();

async function selectOption(name: string): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole('radio', { name })));
}

async function selectCurrentPosition(): Promise<void> {
  jest.mocked(requestCurrentPosition).mockResolvedValue({ lat: 32.22, lng: 35.26 });
  await pressButton('Use my location');
  await screen.findByRole('button', { name: 'Save pin' });
}

describe.each<[string, ComponentType, () => Promise<void>]>([
  [
    'PriceSheet',
    () => <PriceSheet offer={buildOffer()} isFirstPrice onClose={onClose} />,
    () => fillField('Repair price, without the fee', '150'),
  ],
  ['DelaySheet', () => <DelaySheet requestId="r1" onClose={onClose} />, () => selectOption('Checkpoint')],
  [
    'RatingSheet',
    () => <RatingSheet request={buildJob({ review: REVIEW })} onClose={onClose} />,
    () => fillField('Comment (optional)', 'Clean and quick work'),
  ],
  [
    'ReviewReplySheet',
    () => <ReviewReplySheet review={REVIEW} onClose={onClose} />,
    () => fillField('Your reply', 'Thank you'),
  ],
  [
    'ReportFormSheet',
    () => <ReportFormSheet target={{ subjectType: 'profile', subjectId: 'p1' }} onClose={onClose} />,
    () => fillField('Note (optional)', 'He asked for a deposit'),
  ],
  [
    'RejectSheet',
    () => <RejectSheet isSubmitting={false} onConfirm={jest.fn()} onClose={onClose} />,
    () => fillField('Reason', 'The photo is dark'),
  ],
  [
    'PinSheet',
    () => <PinSheet initialPin={null} onSave={jest.fn()} onClose={onClose} />,
    selectCurrentPosition,
  ],
])('%s', (_name, SheetUnderTest, changeInput) => {
  beforeEach(() => {
    onClose.mockClear();
    renderScreen(SheetUnderTest);
  });

  test('closes at once while it is unchanged', async () => {
    await pressButton('Close');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('asks before it discards a change', async () => {
    await changeInput();

    await pressButton('Close');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});
