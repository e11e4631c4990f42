import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../api/catalog';
import type { DietitianSearch } from '../../api/dietitians';
import type { Option } from '../../components';
import { MODE_ICONS } from '../../constants/modes';
import { formatNumber } from '../../utils';

const LARGEST_CITIES = ['İstanbul', 'Ankara', 'İzmir'];
const MODES = ['online', 'in_person'] as const;
const MIN_RATINGS = [4.8, 4.5, 4, 3];

export type FilterName = 'city' | 'mode' | 'specialty' | 'minRating';
export type Filters = Pick<DietitianSearch, FilterName>;

/** One filter with its choices and its current value. */
export interface FilterControl {
  name: FilterName;
  label: string;
  options: Option<string | number>[];
  value: string | number | undefined;
  /** Undefined removes the filter. */
  setValue(value: string | number | undefined): void;
}

export function useFilterControls(filters: Filters, setFilters: (filters: Filters) => void): FilterControl[] {
  const { t } = useTranslation();
  const { cities = [], specialties = [] } = useCatalog().data ?? {};
  const cityNames = new Set([...LARGEST_CITIES, ...cities.map((city) => city.name)]);

  function createControl<Name extends FilterName>(
    name: Name,
    options: Option<NonNullable<Filters[Name]>>[],
  ): FilterControl {
    return {
      name,
      label: t(`search.filters.${name as FilterName}`),
      options,
      value: filters[name] ?? undefined,
      setValue: (value) => setFilters({ ...filters, [name]: value }),
    };
  }

  return [
    createControl(
      'city',
      Array.from(cityNames, (name) => ({ value: name, label: name })),
    ),
    createControl(
      'mode',
      MODES.map((mode) => ({ value: mode, label: t(`common.mode.${mode}`), icon: MODE_ICONS[mode] })),
    ),
    createControl(
      'specialty',
      specialties.map((specialty) => ({ value: specialty, label: t(`specialties.${specialty}`) })),
    ),
    createControl(
      'minRating',
      MIN_RATINGS.map((rating) => ({
        value: rating,
        label: t('search.filters.ratingAndAbove', { rating: formatNumber(rating, 1) }),
        icon: 'star',
      })),
    ),
  ];
}
