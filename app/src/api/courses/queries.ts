import type {
  Course,
  CoursePreview,
  CoursePreviewInput,
  Pattern,
  PatternQuery,
} from '@physio/contract';
import {baseApi} from '../baseApi';
import {call} from '../call';

export const coursesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getCourse: build.query<Course, string>({
      queryFn: id => call('getCourse', {params: {id}}),
      providesTags: ['AppointmentList'],
    }),
    previewCourse: build.query<CoursePreview, CoursePreviewInput>({
      queryFn: body => call('previewCourse', {body}),
      providesTags: ['Rebooking'],
    }),
    suggestPatterns: build.query<{patterns: Pattern[]}, PatternQuery>({
      queryFn: query => call('suggestPatterns', {query}),
      providesTags: ['Rebooking'],
    }),
  }),
});

export const {
  useGetCourseQuery,
  usePreviewCourseQuery,
  useSuggestPatternsQuery,
} = coursesApi;
