import type { Schema } from '../api';

export type ModePrices = Pick<Schema<'DietitianRead'>, 'modes' | 'priceOnline' | 'priceInPerson'>;

export interface OfferedMode {
  mode: Schema<'Mode'>;
  /** In kuruş. */
  price: number;
}

/** The modes that can be booked, online first. An unpublished profile may have none. */
export function listOfferedModes({ modes, priceOnline, priceInPerson }: ModePrices): OfferedMode[] {
  const candidates = [
    { mode: 'online', price: priceOnline },
    { mode: 'in_person', price: priceInPerson },
  ] as const;
  return candidates.flatMap(({ mode, price }) => (modes.includes(mode) && price !== null ? [{ mode, price }] : []));
}

/** `preferredMode` when it is offered, otherwise the cheapest mode. */
export function selectOfferedMode(
  dietitian: ModePrices,
  preferredMode?: Schema<'Mode'> | null,
): OfferedMode | undefined {
  const offers = listOfferedModes(dietitian).sort((first, second) => first.price - second.price);
  return offers.find(({ mode }) => mode === preferredMode) ?? offers[0];
}

/** "Karşıyaka, İzmir" */
export function formatLocation({ district, city }: Pick<Schema<'DietitianRead'>, 'district' | 'city'>): string {
  return [district, city].filter(Boolean).join(', ');
}
