import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SuspendedCustomer } from '../../api/schema';
import { formatDate } from '../../format/time';
import { useReinstateCustomer } from '../../hooks/reviewerDecisions';
import { UserSummary } from '../moderation/UserSummary';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Quote } from '../ui/Quote';
import { ReinstateSheet } from './DecisionSheets';

export function SuspendedCustomerCard({ customer }: { customer: SuspendedCustomer }) {
  const { t } = useTranslation();
  const reinstate = useReinstateCustomer(customer.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <Card testID="suspended-customer">
      <UserSummary
        name={customer.displayName}
        detail={t('reviewer.customers.since', { date: formatDate(customer.suspendedAt) })}
      />
      <Quote text={customer.suspensionReason} />
      <Button
        isCompact
        variant="secondary"
        label={t('reviewer.reinstate.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReinstateSheet
          name={customer.displayName}
          isSubmitting={reinstate.isPending}
          onConfirm={() => reinstate.mutate(undefined, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
