import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { DEFAULT_WINDOW, passesMidnight, tripSearch, type TripSearch } from '@/utils/trip-search';

// An empty field must be null: react-hook-form replaces undefined with the field's default value.
const placeField = tripSearch.shape.origin.nullable().pipe(tripSearch.shape.origin);
const formSchema = tripSearch.extend({ origin: placeField, destination: placeField });

type SearchFormValues = Omit<TripSearch, 'origin' | 'destination'> &
  Record<'origin' | 'destination', TripSearch['origin'] | null>;

interface SearchFormState {
  control: Control<SearchFormValues, unknown, TripSearch>;
  isOvernight: boolean;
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
    swapPlaces() {
      const { origin, destination } = getValues();
      setValue('origin', destination);
      setValue('destination', origin);
      clearErrors(['origin', 'destination']);
    },
    submitSearch: handleSubmit((search) => onSearch(search)),
  };
}
