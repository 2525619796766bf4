import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, ScrollView, View} from 'react-native';

import type {Category} from '@/api/generated/api';
import ActionBar from '@/components/ActionBar';
import AppText from '@/components/AppText';
import NoticeThumbnail from '@/components/notice/NoticeThumbnail';
import {color, floatingShadow} from '@/constant/theme';
import {useIsShortScreen} from '@/hooks/useIsShortScreen';

interface ResultLayoutProps {
  photoUri: string | null;
  category: Category;
  tone: 'brand' | 'open' | 'uncertain' | 'danger';
  /** Omit it while work is in progress. */
  icon?: LucideIcon;
  title: string;
  description: string;
  children?: ReactNode;
  actions: ReactNode;
}

export default function ResultLayout({
  photoUri,
  category,
  tone,
  icon: Icon,
  title,
  description,
  children,
  actions,
}: ResultLayoutProps): ReactElement {
  const photoSize = useIsShortScreen() ? 96 : 168;
  const haloSize = photoSize * 1.5;
  return (
    <>
      <ScrollView contentContainerClassName="grow items-center justify-center gap-2 px-7 pb-6">
        <View
          aria-hidden
          className="mb-3 items-center justify-center rounded-full"
          style={{
            width: haloSize,
            height: haloSize,
            backgroundColor: color[`${tone}-tint`],
          }}>
          <View>
            <View
              className="-rotate-3 rounded-card bg-white p-1.5"
              style={floatingShadow}>
              <NoticeThumbnail
                uri={photoUri}
                category={category}
                size={photoSize}
              />
            </View>
            <View
              className="absolute -bottom-3 -right-4 size-14 items-center justify-center rounded-full border-4 border-white"
              style={{backgroundColor: color[tone]}}>
              {Icon ? (
                <Icon size={24} color={color.white} />
              ) : (
                <ActivityIndicator color={color.white} />
              )}
            </View>
          </View>
        </View>
        <AppText
          role="heading"
          aria-live="polite"
          variant="title"
          className="text-center">
          {title}
        </AppText>
        <AppText variant="subtitle" color="secondary" className="text-center">
          {description}
        </AppText>
        {children}
      </ScrollView>
      <ActionBar>{actions}</ActionBar>
    </>
  );
}
