import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { joinWithDots } from '../../format/text';
import { formatTime } from '../../format/time';
import { Button } from '../ui/Button';
import { Tag } from '../ui/Tag';
import type { EventRow } from './chatRows';

/** A stage or a price between the messages. A pending price links to the screen that decides it. */
export function ChatEvent({ row, requestId }: { row: EventRow; requestId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Tag
        label={joinWithDots(row.label, formatTime(row.time))}
        tone={row.isPending ? 'accent' : 'neutral'}
      />
      {row.isPending && (
        <Button
          isCompact
          variant="link"
          label={t('chat.viewRequest')}
          onPress={() => navigation.navigate('Request', { requestId }, { pop: true })}
        />
      )}
    </>
  );
}
