import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import type {Category} from '@/api/generated/api';
import AppText from '@/components/AppText';
import Badge, {type BadgeProps} from '@/components/Badge';
import NoticeThumbnail from '@/components/notice/NoticeThumbnail';
import Touchable from '@/components/Touchable';
import {mergeClassNames} from '@/utils/mergeClassNames';

interface SignRowProps {
  title: string;
  thumbUri: string | null;
  category: Category;
  badges: BadgeProps[];
  /** Explains the state, such as the reason for a rejection. */
  note?: string;
  onPress?: () => void;
  trailing?: ReactNode;
  className?: string;
}

/** A sign as its poster or claimant sees it: its state instead of its distance. */
export default function SignRow({
  title,
  thumbUri,
  category,
  badges,
  note,
  onPress,
  trailing,
  className,
}: SignRowProps): ReactElement {
  return (
    <View className={mergeClassNames('flex-row items-center', className)}>
      <Touchable
        aria-label={[title, ...badges.map(({label}) => label), note]
          .filter(Boolean)
          .join(', ')}
        disabled={onPress === undefined}
        onPress={onPress}
        className="flex-1 flex-row gap-3 py-2">
        <NoticeThumbnail uri={thumbUri} category={category} size={56} />
        <View className="flex-1 justify-center gap-1">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <View className="flex-row flex-wrap gap-1.5">
            {badges.map(badge => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
          {note !== undefined && (
            <AppText variant="caption" color="secondary">
              {note}
            </AppText>
          )}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}
