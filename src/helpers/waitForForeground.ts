import {filter, firstValueFrom} from 'rxjs';
import type {AppLifecycle} from '@nativeModules/AppLifecycle';

export async function waitForForeground({
  isForeground$,
}: AppLifecycle): Promise<void> {
  await firstValueFrom(isForeground$.pipe(filter(Boolean)));
}
