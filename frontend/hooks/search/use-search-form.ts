import { zodResolver } from '@hookform/resolvers/zod';
import { haversineKm } from '@tuleruta/contract/geo';
import { useForm, useWatch, type Control } from 'react-hook-form';
import {
  DEFAULT_WINDOW,
  getAdjustedLatest,
  passesMidnight,
  tripSearch,
  type TripSearch,
} from '@/utils/trip-search';

// An empty field must be null: react-hook-form replaces undefined with the field's default value.
const placeField = tripSearch.shape.origin.nullable().pipe(tripSearch.shape.origin);
const formSchema = tripSearch
  .extend({ origin: placeField, destination: placeField })
  .refine(({ origin, destination }) => haversineKm(origin, destination) > 0, {
    path: ['destination'],
    error: 'SAME_PLACE',
  });

type SearchFormValues = Omit<TripSearch, 'origin' | 'destination'> &
  Record<'origin' | 'destination', TripSearch['origin'] | null>;

interface SearchFormState {
  control: Control<SearchFormValues, unknown, TripSearch>;
  isOvernight: boolean;
  changeEarliest(time: string): void;
  swapPlaces(): void;
  submitSearch(): void;
}

export function useSearchForm(
  initialSearch: TripSearch | null,
  onSearch: (search: TripSearch) => void,
): SearchFormState {
  const { control, getValues, setValue, clearErrors, handleSubmit } = useForm<
    SearchFormValues,
    unknown,
    TripSearch
  >({
    resolver: zodResolver(formSchema),
    defaultValues: initialSearch ?? { origin: null, destination: null, ...DEFAULT_WINDOW },
  });
  const [earliest, latest] = useWatch({ control, name: ['earliest', 'latest'] });

  return {
    control,
    isOvernight: passesMidnight({ earliest, latest }),
    changeEarliest(time) {
      setValue('latest', getAdjustedLatest({ earliest, latest }, time));
      setValue('earliest', time);
    },
    swapPlaces() {
      const { origin, destination } = getValues();
      setValue('origin', destination);
      setValue('destination', origin);
      clearErrors(['origin', 'destination']);
    },
    submitSearch: handleSubmit((search) => onSearch(search)),
  };
}
