import type {
  ApiError,
  BodyOf,
  EndpointName,
  Endpoints,
  ParamsOf,
  QueryOf,
  ReplyOf,
} from '@physio/contract';

/** No answer came from our server, so a write may or may not have arrived. */
export interface Unreachable {
  code: 'unreachable';
  message: string;
}

export type Failure = ApiError | Unreachable;

export type Result<Data> =
  | {data: Data; error?: undefined}
  | {error: Failure; data?: undefined};

/** Lets a key be left out wherever its value may be undefined. */
export type Loose<T> = {
  [Key in keyof T as undefined extends T[Key] ? never : Key]: T[Key];
} & {[Key in keyof T as undefined extends T[Key] ? Key : never]?: T[Key]};

type Part<Key extends string, Value, Left extends string> = [Value] extends [
  undefined,
]
  ? unknown
  : object extends Loose<Omit<Value, Left>>
    ? Partial<Record<Key, Loose<Omit<Value, Left>>>>
    : Record<Key, Loose<Omit<Value, Left>>>;

/** An endpoint's `params`, `query` and `body`, without the fields in `Left`. */
export type RequestOf<
  Name extends EndpointName,
  Left extends string = never,
> = object &
  Part<'params', ParamsOf<Endpoints[Name]>, Left> &
  Part<'query', QueryOf<Endpoints[Name]>, Left> &
  Part<'body', BodyOf<Endpoints[Name]>, Left>;

interface FileReplies {
  getCalendarFile: string;
  getCourseCalendarFile: string;
  downloadMedia: Blob;
}

export type Reply<Name extends EndpointName> = Name extends keyof FileReplies
  ? FileReplies[Name]
  : ReplyOf<Endpoints[Name]>;

/** Any request, once its endpoint's types have been checked. */
export interface RequestParts {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}
