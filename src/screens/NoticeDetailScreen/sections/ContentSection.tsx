import {type ReactElement, type ReactNode, useState} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Notice} from '@/api/generated/api';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import {isPublic} from '@/utils/noticeRules';

import CommentsSection from './CommentsSection';
import ContactBarSection from './ContactBarSection';
import ContactsSection from './ContactsSection';
import LocationSection from './LocationSection';
import PhotoSection from './PhotoSection';
import StatusSection from './StatusSection';
import SummarySection from './SummarySection';
import ToolbarSection, {TOOLBAR_HEIGHT} from './ToolbarSection';
import VoteSection from './VoteSection';

const PHOTO_HEIGHT_RATIO = 0.38;
/** How far the rounded top of the text overlaps the photo. */
const OVERLAP = 24;

interface ContentSectionProps {
  notice: Notice;
  banner: ReactNode;
}

export default function ContentSection({
  notice,
  banner,
}: ContentSectionProps): ReactElement {
  const {top} = useSafeAreaInsets();
  const photoHeight = useWindowDimensions().height * PHOTO_HEIGHT_RATIO;
  const [isPastPhoto, setIsPastPhoto] = useState(false);
  const photoEndOffset = photoHeight - OVERLAP - top - TOOLBAR_HEIGHT;
  return (
    <SafeAreaScreen
      safeEdges={['bottom']}
      statusBarStyle={isPastPhoto ? 'dark-content' : 'light-content'}>
      <ToolbarSection notice={notice} isOpaque={isPastPhoto} />
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) =>
          setIsPastPhoto(nativeEvent.contentOffset.y > photoEndOffset)
        }>
        <PhotoSection notice={notice} height={photoHeight} />
        <View
          className="gap-5 rounded-t-sheet bg-white p-5"
          style={{marginTop: -OVERLAP}}>
          {banner}
          <SummarySection notice={notice} />
          <StatusSection notice={notice} />
          {isPublic(notice) && <VoteSection notice={notice} />}
          <ContactsSection notice={notice} />
          <LocationSection notice={notice} />
          {isPublic(notice) && <CommentsSection notice={notice} />}
        </View>
      </ScrollView>
      {notice.status === 'Active' && <ContactBarSection notice={notice} />}
    </SafeAreaScreen>
  );
}
