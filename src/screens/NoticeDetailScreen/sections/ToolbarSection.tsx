import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Notice} from '@/api/generated/api';
import AppText from '@/components/AppText';
import IconButton from '@/components/IconButton';
import {mergeClassNames} from '@/utils/mergeClassNames';
import {isPublic} from '@/utils/noticeRules';

import NoticeMenu from '../components/NoticeMenu';
import SaveButton from '../components/SaveButton';
import StatusBarScrim from '../components/StatusBarScrim';

export const TOOLBAR_HEIGHT = 56;

interface ToolbarSectionProps {
  notice: Notice;
  /** The photo has scrolled away, so the toolbar needs a surface of its own. */
  isOpaque: boolean;
}

export default function ToolbarSection({
  notice,
  isOpaque,
}: ToolbarSectionProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  return (
    <View
      pointerEvents={isOpaque ? 'auto' : 'box-none'}
      className={mergeClassNames(
        'absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 px-3.5',
        isOpaque && 'border-b border-border bg-white',
      )}
      style={{paddingTop: top, height: top + TOOLBAR_HEIGHT}}>
      {!isOpaque && <StatusBarScrim />}
      <IconButton
        isFloating
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View aria-hidden pointerEvents="none" className="flex-1 px-1">
        {isOpaque && (
          <AppText variant="heading" numberOfLines={1}>
            {notice.title}
          </AppText>
        )}
      </View>
      {isPublic(notice) && <SaveButton notice={notice} />}
      <NoticeMenu notice={notice} />
    </View>
  );
}
