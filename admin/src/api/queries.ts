import type {Failure} from '@physio/client';
import type {
  AccountQuery,
  AccountSummary,
  AdminAction,
  DossierQuery,
  EmailDecision,
  IssuedLink,
  Judgement,
  ModeratedReview,
  ModerationQuery,
  Page,
  SpecialistDossier,
} from '@physio/contract';
import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import {call} from './session';

const paged = {
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: (last: Page<unknown>): string | null => last.nextCursor,
  },
  providesTags: ['List'] as const,
};

export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: ['List'],
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: build => ({
    dossiers: build.infiniteQuery<
      Page<SpecialistDossier>,
      DossierQuery,
      string
    >({
      ...paged,
      queryFn: ({queryArg, pageParam: cursor}) =>
        call('listDossiers', {query: {...queryArg, cursor}}),
    }),
    accounts: build.infiniteQuery<Page<AccountSummary>, AccountQuery, string>({
      ...paged,
      queryFn: ({queryArg, pageParam: cursor}) =>
        call('listAccounts', {query: {...queryArg, cursor}}),
    }),
    reviews: build.infiniteQuery<
      Page<ModeratedReview>,
      ModerationQuery,
      string
    >({
      ...paged,
      queryFn: ({queryArg, pageParam: cursor}) =>
        call('listModeratedReviews', {query: {...queryArg, cursor}}),
    }),
    actions: build.infiniteQuery<Page<AdminAction>, void, string>({
      ...paged,
      queryFn: ({pageParam: cursor}) =>
        call('listAdminActions', {query: {cursor}}),
    }),
    /** A download needs the token, so an image is shown from an object URL. */
    photo: build.query<string, string>({
      async queryFn(url) {
        const id = url.split('/').at(-1)!;
        const {data, error} = await call('downloadMedia', {params: {id}});
        return error ? {error} : {data: URL.createObjectURL(data)};
      },
      async onCacheEntryAdded(_url, {cacheDataLoaded, cacheEntryRemoved}) {
        const loaded = await cacheDataLoaded.catch(() => null);
        await cacheEntryRemoved;
        if (loaded) URL.revokeObjectURL(loaded.data);
      },
    }),
    judge: build.mutation<SpecialistDossier, Judgement & {id: string}>({
      queryFn: ({id, ...body}) => call('judgeSpecialist', {params: {id}, body}),
      invalidatesTags: ['List'],
    }),
    setEmail: build.mutation<AccountSummary, EmailDecision & {id: string}>({
      queryFn: ({id, ...body}) => call('setAccountEmail', {params: {id}, body}),
      invalidatesTags: ['List'],
    }),
    issueLink: build.mutation<IssuedLink, string>({
      queryFn: id => call('issueSignInLink', {params: {id}}),
    }),
    moderate: build.mutation<ModeratedReview, {id: string; hidden: boolean}>({
      queryFn: ({id, ...body}) => call('moderateReview', {params: {id}, body}),
      invalidatesTags: ['List'],
    }),
  }),
});
