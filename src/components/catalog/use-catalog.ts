import type { UseQueryResult } from '@tanstack/react-query';

import { listCatalogItems } from '@/db/repositories/catalog';
import type { CatalogItem } from '@/domain/records';
import { useLocalQuery } from '@/hooks/use-local-query';

export function useCatalog(search = ''): UseQueryResult<CatalogItem[]> {
  return useLocalQuery(['catalog', search], (context) => listCatalogItems(context, search));
}
