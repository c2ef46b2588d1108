import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import type { ParticipantRequest } from '../../api/schema';
import { buildReceipt, formatReceiptText } from '../../format/receipt';
import { showErrorToast } from '../../services/toasts';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Divider } from '../ui/Divider';
import { SectionHeader } from '../ui/SectionHeader';

export function ReceiptCard({ request }: { request: ParticipantRequest }) {
  const { t } = useTranslation();
  const receipt = buildReceipt(request);
  if (!receipt) return null;

  const shareReceipt = () =>
    void Share.share({ message: formatReceiptText(request, receipt) }).catch(showErrorToast);
  return (
    <Card testID="receipt">
      <SectionHeader title={t('requests.receipt.title')} />
      {[...receipt.details, ...receipt.charges].map((line, index) => (
        <DetailRow key={index} {...line} />
      ))}
      <Divider />
      <DetailRow {...receipt.total} valueColor="accent" />
      <Button
        isCompact
        variant="secondary"
        icon={Share2}
        label={t('requests.receipt.share')}
        onPress={shareReceipt}
      />
    </Card>
  );
}
