import {useAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Category} from '@/api/generated/api';
import {filtersAtom} from '@/atoms/filters';
import Chip from '@/components/Chip';
import {CATEGORIES, CATEGORY_ICONS} from '@/constant/categories';

export default function CategoryFilterChips(): ReactElement {
  const {t} = useTranslation();
  const [filters, setFilters] = useAtom(filtersAtom);

  // The fixed order gives one selection one query key.
  const toggleCategory = (toggled: Category): void =>
    setFilters({
      ...filters,
      categories: CATEGORIES.filter(
        category =>
          filters.categories.includes(category) !== (category === toggled),
      ),
    });

  return (
    <>
      {CATEGORIES.map(category => (
        <Chip
          key={category}
          role="checkbox"
          icon={CATEGORY_ICONS[category]}
          label={t(`common.category.${category}`)}
          isSelected={filters.categories.includes(category)}
          onPress={() => toggleCategory(category)}
        />
      ))}
    </>
  );
}
