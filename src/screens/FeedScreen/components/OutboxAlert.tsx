import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import AppText from '@/components/AppText';
import Touchable from '@/components/Touchable';
import {color} from '@/constant/theme';
import {queuedActionsAtom} from '@/offline/outboxAtoms';
import {isPending} from '@/offline/queue/actionRules';

/** Leads to the queued actions that will not be sent until the user decides. */
export default function OutboxAlert(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const blockedCount = useAtomValue(queuedActionsAtom).filter(
    action => !isPending(action),
  ).length;
  if (blockedCount === 0) {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('Outbox')}
      className="mx-5 mt-1.5 min-h-11 flex-row items-center gap-2.5 rounded-input bg-uncertain-tint px-3.5 py-2">
      <CircleAlert size={18} color={color.uncertain} />
      <AppText variant="label" color="uncertain" className="flex-1">
        {t('feed.needsAttention', {count: blockedCount})}
      </AppText>
      <ChevronRight size={18} color={color.uncertain} />
    </Touchable>
  );
}
