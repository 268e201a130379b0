import {QueryCache, MutationCache, QueryClient} from '@tanstack/react-query';
import {filter, type Observable} from 'rxjs';
import {observeForegroundReturns} from '@helpers/observeForegroundReturns';
import type {AppLifecycle} from '@nativeModules/AppLifecycle';
import type {CrashSink} from '@nativeModules/CrashSink';

interface Dependencies {
  /** Maps a query key's prefix to the changes that invalidate it. */
  changesByQueryKey: Record<string, Observable<void>>;
  appLifecycle: AppLifecycle;
  crashSink: CrashSink;
}

export function createQueryClient({
  changesByQueryKey,
  appLifecycle,
  crashSink,
}: Dependencies): QueryClient {
  const onError = (error: Error) => crashSink.report(error);
  const queryClient = new QueryClient({
    queryCache: new QueryCache({onError}),
    mutationCache: new MutationCache({onError}),
    defaultOptions: {
      // The default networkMode pauses all work while the device is offline.
      queries: {networkMode: 'always', retry: false, staleTime: Infinity},
      mutations: {networkMode: 'always'},
    },
  });

  // Nothing is read or rendered in the background; returning refreshes all.
  for (const [queryKey, changes$] of Object.entries(changesByQueryKey)) {
    changes$
      .pipe(filter(() => appLifecycle.isForeground$.getValue()))
      .subscribe(() => queryClient.invalidateQueries({queryKey: [queryKey]}));
  }
  observeForegroundReturns(appLifecycle).subscribe(() =>
    queryClient.invalidateQueries(),
  );

  return queryClient;
}
