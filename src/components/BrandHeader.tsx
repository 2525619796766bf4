import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Path} from 'react-native-svg';

import {color} from '@/constant/theme';

const SCALLOP_COUNT = 13;
const AWNING_HEIGHT = 12;

/** The brand-coloured top of a tab, with the awning edge. It covers the top inset. */
export default function BrandHeader({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {top} = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const scallopWidth = width / SCALLOP_COUNT;
  const scallop = `a${scallopWidth / 2} ${
    AWNING_HEIGHT - 1
  } 0 0 0 ${scallopWidth} 0`;
  return (
    <View>
      <View className="bg-brand px-5 pb-3" style={{paddingTop: top + 4}}>
        {children}
      </View>
      <View aria-hidden className="-mt-px">
        <Svg width={width} height={AWNING_HEIGHT}>
          <Path
            d={`M0 0v1${scallop.repeat(SCALLOP_COUNT)}v-1z`}
            fill={color.brand}
          />
        </Svg>
      </View>
    </View>
  );
}
