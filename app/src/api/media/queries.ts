import {readBlob} from '@physio/client';
import {baseApi} from '../baseApi';
import {call} from '../call';

/** The id at the end of one of a survey's `photoUrls`. */
export function mediaIdOf(url: string): string {
  return url.slice(url.lastIndexOf('/') + 1);
}

export const mediaApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** As a data: URL, which an Image shows with no token and no file on disk. */
    getImage: build.query<string, string>({
      async queryFn(url) {
        const params = {id: mediaIdOf(url)};
        const file = await call('downloadMedia', {params});
        if (file.error) return file;
        return {data: await readBlob(file.data, 'readAsDataURL')};
      },
      // A file never changes, so only a failed download is worth repeating.
      providesTags: image => (image ? [] : ['Server']),
    }),
  }),
});
