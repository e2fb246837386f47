import type {
  CategoryRead,
  EventRead,
  LogisticsOptionRead,
  RegistrationCreate,
  RegistrationProgress,
  RegistrationRead,
} from '../../../api/generated/endpoints';
import { toImageValue } from '../../../components/media/ImageField';
import type { Price } from '../../../components/registration/PriceSummary';
import { type EntryValues, entryValuesSchema } from '../../../store/registrationDraftsSlice';
import { getExcess, sumAmounts } from '../../../utils/money';

/** What the flow needs besides the values. `registration` is set when an entry is corrected. */
export interface EntryContext {
  event: EventRead;
  categories: CategoryRead[];
  options: LogisticsOptionRead[];
  registration: RegistrationProgress | undefined;
}

export const emptyValues: EntryValues = {
  categoryId: '',
  name: '',
  birthDate: '',
  nationality: '',
  licenceNo: '',
  bloodType: '',
  emergencyName: '',
  emergencyPhone: '',
  coDriverName: '',
  team: '',
  photo: null,
  vehicleMake: '',
  vehicleModel: '',
  plate: '',
  requestedNumber: null,
  logisticsOptions: [],
};

/** Copies an entry. From another event, the category is matched by name and no option is chosen. */
export function copyValues(source: RegistrationRead, context: EntryContext): EntryValues {
  const isSameEvent = source.eventId === context.event.id;
  return entryValuesSchema.parse({
    ...source,
    photo: toImageValue(source.photoMediaId, source.photoUrl),
    categoryId: context.categories.find(({ name }) => name === source.categoryName)?.id ?? '',
    logisticsOptions: isSameEvent ? source.logisticsOptions : [],
  });
}

export function computePrice(
  optionIds: string[],
  { event, options, registration }: EntryContext,
): Price {
  const logisticsItems = options.filter(({ id }) => optionIds.includes(id));
  const total = sumAmounts([event.entryFee, ...logisticsItems.map(({ price }) => price)]);
  const amountPaid = registration?.amountPaid ?? 0;
  const { currency, entryFee } = event;
  const amountDue = getExcess(total, amountPaid);
  return { currency, entryFee, logisticsItems, total, amountPaid, amountDue };
}

/** Takes the options from `price`, which leaves out any that the organizer has since removed. */
export function toRequestBody({ photo, ...values }: EntryValues, price: Price): RegistrationCreate {
  return {
    ...values,
    bloodType: values.bloodType as RegistrationCreate['bloodType'],
    photoMediaId: photo?.id ?? null,
    logisticsOptions: price.logisticsItems.map(({ id }) => id),
  };
}
