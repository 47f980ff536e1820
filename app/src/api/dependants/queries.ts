import type {Dependant, InvitationPreview, Page} from '@physio/contract';
import {baseApi} from '../baseApi';
import {call} from '../call';

const dependantsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listDependants: build.query<Page<Dependant>, void>({
      queryFn: () => call('listDependants', {}),
      providesTags: ['Patients'],
    }),
    previewInvitation: build.query<InvitationPreview, string>({
      queryFn: token => call('previewInvitation', {body: {token}}),
      providesTags: ['Patients'],
    }),
  }),
});

export const {useListDependantsQuery, usePreviewInvitationQuery} =
  dependantsApi;
