import {type ReactElement, useEffect, useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import type {Category} from '@/api/generated/api';
import Chip from '@/components/Chip';
import FieldError from '@/components/form/FieldError';
import FieldLabel from '@/components/form/FieldLabel';
import {CATEGORIES, CATEGORY_ICONS} from '@/constant/categories';

import ScrollTarget from './ScrollTarget';
import type {NoticeControl} from './useNoticeForm';

/** Leaves part of the previous chip visible, to show that the row scrolls. */
const SELECTED_CHIP_INSET = 56;

interface CategoryFieldProps {
  control: NoticeControl;
  onScrollTo: (offsetY: number) => void;
}

export default function CategoryField({
  control,
  onScrollTo,
}: CategoryFieldProps): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'category'});
  const rowRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<Category, number>>>({});

  const selectedOffset = (field.value && offsets[field.value]) ?? 0;
  useEffect(() => {
    rowRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET),
    });
  }, [selectedOffset]);

  return (
    <ScrollTarget ref={field.ref} onScrollTo={onScrollTo}>
      <FieldLabel label={t('review.form.category')} />
      <ScrollView
        ref={rowRef}
        horizontal
        role="radiogroup"
        aria-label={t('review.form.category')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        className="-mx-5 -my-1"
        contentContainerClassName="gap-2 px-5">
        {CATEGORIES.map(category => (
          <View
            key={category}
            onLayout={({nativeEvent: {layout}}) =>
              setOffsets(known => ({...known, [category]: layout.x}))
            }>
            <Chip
              role="radio"
              icon={CATEGORY_ICONS[category]}
              label={t(`common.category.${category}`)}
              isSelected={field.value === category}
              onPress={() => field.onChange(category)}
            />
          </View>
        ))}
      </ScrollView>
      <FieldError message={fieldState.error?.message} />
    </ScrollTarget>
  );
}
