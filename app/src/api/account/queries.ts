import type {ServerFeatures, SpecialistProfile, User} from '@physio/contract';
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
    getFeatures: build.query<ServerFeatures, void>({
      queryFn: () => call('getFeatures', {}),
      providesTags: ['Server'],
    }),
  }),
});

export const {useGetMeQuery, useGetMyProfileQuery, useGetFeaturesQuery} =
  accountApi;
