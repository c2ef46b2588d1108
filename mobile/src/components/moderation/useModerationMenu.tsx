import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsBlocked } from '../../hooks/moderation';
import { requireAccount } from '../../navigation/signInFlow';
import type { OverflowAction } from '../ui/OverflowMenu';
import { BlockSheet, type BlockTarget } from './BlockSheet';
import { ReportFormSheet, type ReportedSubject } from './ReportFormSheet';
import { UnblockSheet } from './UnblockSheet';

interface ModerationTargets {
  report?: ReportedSubject;
  block?: BlockTarget;
}

interface ModerationMenu {
  menuItems: OverflowAction[];
  sheet: ReactNode;
}

type SheetName = 'report' | 'block' | 'unblock';

/** Report and block items for an `OverflowMenu`. Forms and mutations exist only while `sheet` is open. */
export function useModerationMenu({ report, block }: ModerationTargets): ModerationMenu {
  const { t } = useTranslation();
  const isBlocked = useIsBlocked(block?.userId);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const openSheet = (name: SheetName) => requireAccount(() => setSheetName(name));
  const closeSheet = () => setSheetName(null);

  const menuItems: OverflowAction[] = [];
  if (report) {
    const title = t(`moderation.report.titles.${report.subjectType}`);
    menuItems.push({ title, icon: Flag, onPress: () => openSheet('report') });
  }
  if (block && isBlocked) {
    const title = t('moderation.unblock.action');
    menuItems.push({ title, icon: UserRoundCheck, onPress: () => openSheet('unblock') });
  } else if (block) {
    const title = t('moderation.block.action');
    menuItems.push({ title, icon: Ban, isDestructive: true, onPress: () => openSheet('block') });
  }

  const sheet = (
    <>
      {report && sheetName === 'report' && <ReportFormSheet target={report} onClose={closeSheet} />}
      {block && sheetName === 'block' && <BlockSheet target={block} onClose={closeSheet} />}
      {block && sheetName === 'unblock' && <UnblockSheet target={block} onClose={closeSheet} />}
    </>
  );
  return { menuItems, sheet };
}
