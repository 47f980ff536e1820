import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  combineReducers,
  configureStore,
  createAction,
  createReducer,
  type Middleware,
  type Reducer,
} from '@reduxjs/toolkit';
import {createTransform, persistReducer, persistStore} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import {baseApi} from '@/api/baseApi';
import {keptQueries, type Queries} from './keptQueries';

/** Raise it when a cached reply changes shape. Older caches are then dropped. */
const CACHE_VERSION = 2;

export const cacheOwnerChanged = createAction<string | null>('cacheOwner/set');

const slices = combineReducers({
  [baseApi.reducerPath]: baseApi.reducer,
  // Stored in one row with the cache, so the two can never disagree.
  cacheOwner: createReducer<string | null>(null, builder =>
    builder.addCase(cacheOwnerChanged, (_, {payload}) => payload),
  ),
});

export type RootState = ReturnType<typeof slices>;

/** Every slice, a future one too, starts afresh for a new owner. */
const reducer: Reducer<RootState> = (state, action) =>
  slices(cacheOwnerChanged.match(action) ? undefined : state, action);

const storeKeptQueries = createTransform(
  ({queries}: {queries: Queries}) => ({queries: keptQueries(queries)}),
  stored => stored,
  {whitelist: [baseApi.reducerPath]},
);

/**
 * RTK Query drops a result that no screen shows once it is stale, which would
 * leave nothing to read offline. A kept one is refetched when next shown instead.
 */
const spareKeptQueries: Middleware<object, RootState> =
  ({getState}) =>
  next =>
  action =>
    baseApi.internalActions.removeQueryResult.match(action) &&
    action.payload.queryCacheKey in keptQueries(getState().api.queries)
      ? action
      : next(action);

export const store = configureStore({
  reducer: persistReducer<RootState>(
    {
      key: 'cache',
      version: CACHE_VERSION,
      storage: createAsyncStorage('cache'),
      timeout: 0,
      // Storing takes longer than a frame, so it waits until a tap has been drawn.
      throttle: 250,
      transforms: [storeKeptQueries],
      stateReconciler: autoMergeLevel2,
      migrate: async stored =>
        stored?._persist.version === CACHE_VERSION ? stored : undefined,
    },
    reducer,
  ),
  middleware: defaults =>
    // The checks walk the whole cache on every action.
    defaults({serializableCheck: false, immutableCheck: false}).concat(
      spareKeptQueries,
      baseApi.middleware,
    ),
});

let markRestored: () => void;
export const cacheRestored = new Promise<void>(resolve => {
  markRestored = resolve;
});
export const persistor = persistStore(store, null, () => markRestored());
