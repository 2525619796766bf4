import {useAtomValue} from 'jotai';
import MapPin from 'lucide-react-native/icons/map-pin';
import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useMemo,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import SearchIllustration from '@/assets/illustrations/search.svg';
import {languageAtom} from '@/atoms/preferences';
import {color} from '@/constant/theme';
import {type City, getCountryName, searchCities} from '@/utils/cities';

import AppText from './AppText';
import EmptyState from './EmptyState';
import KeyboardAvoidingArea from './KeyboardAvoidingArea';
import SearchField from './SearchField';
import Touchable from './Touchable';

const MAX_QUERY_LENGTH = 100;

interface CityPickerProps {
  onSelect: (city: City) => void;
  /** Shown above the cities until the user types. */
  header?: ReactNode;
}

export default function CityPicker({
  onSelect,
  header,
}: CityPickerProps): ReactElement {
  const {t} = useTranslation();
  const language = useAtomValue(languageAtom);
  const [text, setText] = useState('');
  const query = useDeferredValue(text);
  const cities = useMemo(() => searchCities(query), [query]);

  const describeCity = (city: City): string =>
    [city.regionName, getCountryName(city.countryCode, language)]
      .filter(Boolean)
      .join(', ');

  return (
    <KeyboardAvoidingArea>
      <View className="px-5 py-2">
        <SearchField
          label={t('onboarding.city.search')}
          value={text}
          onChangeText={setText}
          maxLength={MAX_QUERY_LENGTH}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow pb-4">
        {query === '' && header}
        {cities.map(city => (
          <Touchable
            key={city.id}
            aria-label={`${city.name}, ${describeCity(city)}`}
            onPress={() => onSelect(city)}
            className="min-h-14 flex-row items-center gap-3 px-5 py-2">
            <View className="size-10 items-center justify-center rounded-full bg-surface">
              <MapPin size={18} color={color.secondary} />
            </View>
            <View className="flex-1">
              <AppText variant="bodyStrong">{city.name}</AppText>
              <AppText variant="caption" color="secondary">
                {describeCity(city)}
              </AppText>
            </View>
          </Touchable>
        ))}
        {cities.length === 0 && (
          <EmptyState
            illustration={SearchIllustration}
            title={t('onboarding.city.emptyTitle')}
            description={t('onboarding.city.emptyDescription')}
          />
        )}
      </ScrollView>
    </KeyboardAvoidingArea>
  );
}
