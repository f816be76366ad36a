import {
  type AuditEntryPage,
  generatedApi,
  type ListAuditEntriesApiArg,
} from './generated/endpoints';

export type AuditFilter = Omit<ListAuditEntriesApiArg, 'cursor'>;

/** `listAuditEntries` as an infinite query, which the generator does not write. */
export const { useAuditLogInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    auditLog: build.infiniteQuery<AuditEntryPage, AuditFilter, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      query: ({ queryArg, pageParam }) => ({
        url: '/audit-entries',
        params: { ...queryArg, cursor: pageParam },
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});
