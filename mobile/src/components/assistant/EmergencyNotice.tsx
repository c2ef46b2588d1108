import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Notice } from '../ui/Notice';
import { EmergencyCallButtons } from './EmergencyCallButtons';

/** For when the server could not check the text for a hazard. */
export function EmergencyNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      icon={TriangleAlert}
      tone="danger"
      title={t('assistant.safety.emergency.title')}
      message={t('assistant.safety.emergency.text')}
    >
      <EmergencyCallButtons />
    </Notice>
  );
}
