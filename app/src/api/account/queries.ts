import type {
  CodeStatus,
  LinkPreview,
  PasswordStatus,
  ServerFeatures,
  SpecialistProfile,
  User,
} from '@physio/contract';
import {baseApi} from '../baseApi';
import {call} from '../call';

export const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getMe: build.query<User, void>({
      queryFn: () => call('getMe', {}),
      providesTags: ['Account'],
    }),
    getMyProfile: build.query<SpecialistProfile, void>({
      queryFn: () => call('getMyProfile', {}),
      providesTags: ['Account'],
    }),
    getPasswordStatus: build.query<PasswordStatus, void>({
      queryFn: () => call('getPasswordStatus', {}),
      providesTags: ['Account'],
      keepUnusedDataFor: 0,
    }),
    /** Makes sure that a code has gone to this address. A repeat mails nothing. */
    emailCode: build.query<CodeStatus, string>({
      queryFn: () => call('requestEmailCode', {body: {}}),
      providesTags: ['Server'],
      keepUnusedDataFor: 0,
    }),
    previewSignInLink: build.query<LinkPreview, string>({
      queryFn: token => call('previewSignInLink', {body: {token}}),
      keepUnusedDataFor: 0,
    }),
    getFeatures: build.query<ServerFeatures, void>({
      queryFn: () => call('getFeatures', {}),
      providesTags: ['Server'],
    }),
  }),
});

export const {
  useEmailCodeQuery,
  useGetMeQuery,
  useGetMyProfileQuery,
  useGetFeaturesQuery,
  useGetPasswordStatusQuery,
  usePreviewSignInLinkQuery,
} = accountApi;
