import type { AddressMatch } from '@bora/core';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useStreetsStore } from '@/stores/streetsStore';

const MIN_QUERY_LENGTH = 3;

/** Undefined until `query` is long enough and the street dataset has answered. */
export function useAddressMatches(query: string): AddressMatch[] | undefined {
  const streets = useStreetsStore((state) => state.streets);
  const isSearchable = streets !== null && query.trim().length >= MIN_QUERY_LENGTH;

  const { data } = useQuery({
    queryKey: ['addresses', query, streets?.etag],
    queryFn: isSearchable ? () => streets.geocoder.findAddresses(query).catch(() => []) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return isSearchable ? data : undefined;
}
