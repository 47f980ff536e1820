import type {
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
  useGetMeQuery,
  useGetMyProfileQuery,
  useGetFeaturesQuery,
  useGetPasswordStatusQuery,
  usePreviewSignInLinkQuery,
} = accountApi;
