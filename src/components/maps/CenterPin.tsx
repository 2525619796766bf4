import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Category} from '@/api/generated/api';
import {CATEGORY_ICONS} from '@/constant/categories';
import {color, floatingShadow} from '@/constant/theme';

interface CenterPinProps {
  category: Category | null;
  backgroundColor: string;
}

/** A round category pin over the centre of its parent map. */
export default function CenterPin({
  category,
  backgroundColor,
}: CenterPinProps): ReactElement {
  const Icon = category ? CATEGORY_ICONS[category] : MapPin;
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0 items-center justify-center">
      <View
        className="size-9 items-center justify-center rounded-full border-2 border-white"
        style={[floatingShadow, {backgroundColor}]}>
        <Icon size={18} color={color.white} />
      </View>
    </View>
  );
}
